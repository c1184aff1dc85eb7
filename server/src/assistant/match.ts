import { restatements } from './circumstances';
import { read } from './reading';
import { type Rule, rules } from './rules';
import { rulesFor } from './weights/weigh';
import weights from './weights/weights.json';

const matchAlone = (input: string): Rule[] => rulesFor(read(input), weights);

/** Every rule that her words meet, the most pressing first. */
export function matchRules(input: string, earlier: string[] = []): Rule[] {
  const inContext = restatements(input, earlier).flatMap(matchAlone);
  const matched = new Set([...matchAlone(input), ...inContext.filter(rule => rule.redFlag)]);
  return rules.filter(rule => matched.has(rule));
}
