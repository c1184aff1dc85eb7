import { stem } from './stem';

/** One place in a phrase. docs/assistant.md describes the notation. */
export type Slot =
  | { kind: 'gap'; wide: boolean }
  | {
      kind: 'needed' | 'optional' | 'forbidden';
      /** Each choice is a run of keys: stems, `@concepts`, `#numbers` or `$`. */
      choices: string[][];
    };

export type Phrase = Slot[];

export interface Concept {
  phrases: Phrase[];
  /** A match that overlaps one of these does not count. */
  exceptions: Phrase[];
  deniable: boolean;
}

const keyOf = (word: string): string =>
  /^[a-z]/.test(word) ? stem(word) : word.replace(/^(?=\d)/, '#');

function parseSlot(source: string): Slot {
  if (source === '..' || source === '...') return { kind: 'gap', wide: source === '...' };
  return {
    kind: source.startsWith('!') ? 'forbidden' : source.endsWith('?') ? 'optional' : 'needed',
    choices: source
      .replace(/^!|\?$/g, '')
      .split('|')
      .map(choice => choice.split('_').map(keyOf)),
  };
}

export const parsePhrase = (source: string): Phrase => source.split(' ').map(parseSlot);

/** Items end at a comma or a line's end. A line that ends in `|` runs on. */
export function splitList(source: string): string[] {
  return source
    .replace(/\|\n\s*/g, '|')
    .split(/[,\n]/)
    .map(item => item.trim())
    .filter(Boolean);
}

export function parseConcept(source: string, deniable: boolean): Concept {
  const items = splitList(source);
  return {
    deniable,
    phrases: items.filter(item => !item.startsWith('-')).map(parsePhrase),
    exceptions: items.filter(item => item.startsWith('-')).map(item => parsePhrase(item.slice(1))),
  };
}

export const wordsIn = (source: string): string[] =>
  source.replace(/@[a-zA-Z]+/g, ' ').match(/[a-z]+/g) ?? [];
