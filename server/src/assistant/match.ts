import { restatements } from './circumstances';
import { read } from './reading';
import { type Rule, rules } from './rules';
import { rulesFor } from './weights/weigh';
import weights from './weights/weights.json';

/** Every rule that her words meet. A phrase is surer than a weight, so its rules come first. */
export function matchRules(input: string, earlier: string[] = []): Rule[] {
  const reading = read(input);
  const inContext = restatements(input, earlier).flatMap(text => rulesFor(read(text), weights));
  const matched = [...rulesFor(reading, weights), ...inContext.filter(rule => rule.redFlag)];
  return [...new Set([...reading.met, ...rules.filter(rule => matched.includes(rule))])];
}
