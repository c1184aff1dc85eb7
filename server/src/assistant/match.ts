import { Message } from './language/message';
import { parseConcept, parsePhrase, splitList, wordsIn } from './language/phrases';
import { createReader } from './language/reader';
import { type Rule, rules } from './rules';
import { vocabulary } from './vocabulary';
import { things } from './vocabulary/things';

const concepts = new Map(
  Object.entries(vocabulary).map(([name, source]) => [
    `@${name}`,
    parseConcept(source, !(name in things)),
  ]),
);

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

const read = createReader(
  [...Object.values(vocabulary), ...rules.map(rule => rule.when)].flatMap(wordsIn),
);

/** Every rule that her words meet, the most pressing first. */
export function matchRules(input: string): Rule[] {
  const message = new Message(read(input), concepts);
  return compiled
    .filter(({ ways }) =>
      ways.some(terms => terms.every(({ wanted, phrase }) => message.says(phrase) === wanted)),
    )
    .map(({ rule }) => rule);
}
