import {
  directoryKey,
  directoryText,
  searchWords,
  type DirectoryFilter,
  type ProfessionalFields,
} from '@marea/core';

// One index over these terms finds any mix of filters and word fragments, with no extension.

const LONGEST_FRAGMENT = 3;

function fragments(word: string, length: number): string[] {
  const letters = [...word];
  return letters.slice(length - 1).map((_, at) => letters.slice(at, at + length).join(''));
}

/** The terms that a profile must have to match. Having them all is not yet a match for `q`. */
export function termsFor({ kind, specialty, city, q = '' }: DirectoryFilter): string[] {
  return [
    ...(kind ? [`kind:${kind}`] : []),
    ...(specialty ? [`specialty:${specialty}`] : []),
    ...(city?.trim() ? [`city:${directoryKey(city)}`] : []),
    ...searchWords(q).flatMap(word =>
      fragments(word, Math.min([...word].length, LONGEST_FRAGMENT)),
    ),
  ];
}

export interface SearchColumns {
  name_key: string;
  city_key: string;
  search_text: string;
  search_terms: string[];
}

export function searchColumns(profile: ProfessionalFields): SearchColumns {
  const search_text = directoryText(profile);
  const terms = [
    ...termsFor({ kind: profile.kind, city: profile.city }),
    ...profile.specialties.flatMap(specialty => termsFor({ specialty })),
    ...search_text
      .split(' ')
      .flatMap(word => [1, 2, LONGEST_FRAGMENT].flatMap(length => fragments(word, length))),
  ];
  // Some single characters expand to many, and an index entry has a size limit.
  const sortable = (text: string): string => [...directoryKey(text)].slice(0, 200).join('');
  return {
    name_key: sortable(profile.name),
    city_key: sortable(profile.city),
    search_text,
    search_terms: [...new Set(terms)],
  };
}
