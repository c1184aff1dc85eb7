import { searchForm } from '../common';
import type { ProfessionalFields } from './professionals';

/** Letters whose accent Unicode does not separate, and the quote that phones substitute. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

const plainForm = (text: string): string =>
  searchForm(text).replace(/[øłđıßæœς’]/g, letter => PLAIN[letter]!);

/** The same for "São Paulo", "sao-paulo" and "SaoPaulo". */
export function directoryKey(text: string): string {
  return plainForm(text).replace(/[ .'-]/g, '');
}

/** A profile matches a search when its `directoryText` holds every one of these. */
export function searchWords(search: string): string[] {
  return [...new Set(plainForm(search).split(/[ ,.]/).filter(Boolean))];
}

export function directoryText(profile: ProfessionalFields): string {
  const { name, kind, city, specialties, languages, address_text, bio } = profile;
  const joined = [name, city, ...specialties].map(directoryKey);
  return plainForm(
    [name, kind, city, ...specialties, ...languages, address_text, bio, ...joined].join(' '),
  );
}
