import { parsePhrase } from './language/phrases';
import { messageOf } from './reading';

/** What turns an everyday symptom into a red flag, and still holds when she writes again. */
const CIRCUMSTANCES = [
  { word: 'pregnant', begins: '@pregnant', ends: 'not pregnant' },
  { word: 'postpartum', begins: '@afterBirth', ends: 'not postpartum' },
  { word: 'miscarriage', begins: '@afterLoss', ends: 'no|not miscarriage' },
  { word: 'tampon', begins: '@inserted', ends: 'no|not .. tampon|cup' },
].map(({ word, begins, ends }) => ({ word, begins: parsePhrase(begins), ends: parsePhrase(ends) }));

function after(holding: string[], input: string): string[] {
  const message = messageOf(input);
  return CIRCUMSTANCES.filter(
    ({ word, begins, ends }) =>
      !message.says(ends) && (holding.includes(word) || message.says(begins)),
  ).map(({ word }) => word);
}

/**
 * Messages restated with what she said elsewhere in the conversation: this one with her earlier
 * circumstances, and the one before it with those that she adds now.
 */
export function restatements(input: string, earlier: string[]): string[] {
  const previous = earlier.at(-1);
  if (previous === undefined) return [];
  const before = earlier.reduce(after, []);
  const now = after(before, input);
  const restate = (words: string[], text: string): string[] =>
    words.length > 0 ? [[...words, text].join('. ')] : [];
  return [
    ...restate(
      now.filter(word => before.includes(word)),
      input,
    ),
    ...restate(
      now.filter(word => !before.includes(word)),
      previous,
    ),
  ];
}
