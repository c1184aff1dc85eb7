import { Message } from './language/message';
import { isDenied } from './language/negation';
import { parseConcept, parsePhrase, splitList, wordsIn } from './language/phrases';
import { createReader, type Token } from './language/reader';
import { type Rule, rules } from './rules';
import { vocabulary } from './vocabulary';
import { things } from './vocabulary/things';

export interface Reading {
  /** The rules whose phrases the message meets. */
  met: Rule[];
  /** What each passage holds: its length, words, word pairs, concepts and rules. */
  passages: string[][];
  /** The same for each sentence or line, where there are several. */
  sentences: string[][];
}

/** In tokens. Weighed whole, a long everyday story would drown one alarming sentence. */
const PASSAGE = { size: 60, overlap: 20 };
/** Typing with no full stops is cut to about the length of the examples. */
const SENTENCE = { size: 20, overlap: 12 };
/** A shorter sentence says too little without its neighbours. */
const FEWEST_WORDS = 4;

const concepts = new Map(
  Object.entries(vocabulary).map(([name, source]) => [
    `@${name}`,
    parseConcept(source, !(name in things)),
  ]),
);
const conceptPhrases = [...concepts.keys()].map(name => ({ name, phrase: parsePhrase(name) }));

/** `a + b + -c` holds when a and b are anywhere in the message, and c is nowhere. */
const compiled = rules.map(rule => ({
  rule,
  ways: splitList(rule.when).map(way =>
    way.split(' + ').map(term => ({
      wanted: !term.startsWith('-'),
      phrase: parsePhrase(term.replace(/^-/, '')),
    })),
  ),
}));

const tokensOf = createReader(
  [...Object.values(vocabulary), ...rules.map(rule => rule.when)].flatMap(wordsIn),
);

export const messageOf = (input: string): Message => new Message(tokensOf(input), concepts);

function rulesMetBy(message: Message): Rule[] {
  return compiled
    .filter(({ ways }) =>
      ways.some(terms => terms.every(({ wanted, phrase }) => message.says(phrase) === wanted)),
    )
    .map(({ rule }) => rule);
}

function cluesIn(message: Message, met: Rule[] = rulesMetBy(message)): string[] {
  const { tokens } = message;
  const words = tokens.map(([word], at) => (isDenied(tokens, at) ? `~${word}` : word!));
  return [
    ...new Set([
      `=length-${Math.floor(Math.log2(words.length))}`,
      ...words,
      ...words.slice(1).map((word, at) => `${words[at]} ${word}`),
      ...conceptPhrases.filter(({ phrase }) => message.says(phrase)).map(({ name }) => name),
      ...met.flatMap(rule => [`=${rule.key}`, rule.redFlag ? '=red-flag' : '=topic']),
    ]),
  ];
}

/** The tokens whole if they fit in `size`, and otherwise in overlapping runs. */
function runsOf(tokens: Token[], { size, overlap }: typeof PASSAGE): Token[][] {
  const runs = [tokens.slice(0, size)];
  for (let start = size - overlap; start + overlap < tokens.length; start += size - overlap)
    runs.push(tokens.slice(start, start + size));
  return runs;
}

const wordCount = (tokens: Token[]): number => tokens.filter(([word]) => /\w/.test(word!)).length;

export function read(input: string): Reading {
  const message = messageOf(input);
  const met = rulesMetBy(message);
  // A lone word is too little to weigh: "baby" is mostly written by someone who is worried.
  if (wordCount(message.tokens) < 2) return { met, passages: [], sentences: [] };
  const cluesOf = (tokens: Token[]): string[] =>
    tokens.length === message.tokens.length
      ? cluesIn(message, met)
      : cluesIn(new Message(tokens, concepts, message));
  const sentences = input
    .split(/[.!?]\s|\n/)
    .flatMap(text => runsOf(tokensOf(text), SENTENCE))
    .filter(tokens => wordCount(tokens) >= FEWEST_WORDS && tokens.length < message.tokens.length);
  return {
    met,
    passages: runsOf(message.tokens, PASSAGE).map(cluesOf),
    sentences: sentences.map(cluesOf),
  };
}
