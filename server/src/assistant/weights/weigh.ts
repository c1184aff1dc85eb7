import { type Rule, rules } from '../rules';
import type { Reading } from '../reading';

/** How strongly each clue points to each rule. `server/training` fits them to examples. */
export interface Weights {
  /** Rule keys, and "none". */
  labels: string[];
  /** For each clue, pairs of a label's index and a weight in tenths. */
  clues: Record<string, number[]>;
}

/** A passage is flagged when its red flags together hold this share of the weight. */
const FLAGGED_FROM = 0.5;
/** A sentence needs more, since it is read without those that may explain it. */
const SENTENCE_FLAGGED_FROM = 0.8;
/** A single rule is named only with this share. Below it the reply stays general. */
const NAMED_FROM = 0.4;
const USUAL_CLUES = 20;

const byKey = new Map(rules.map(rule => [rule.key, rule]));
const lastResort = rules.find(rule => rule.lastResort)!;

/** Keeps a long passage from seeming surer for its length alone. */
export const scaleFor = (clues: number): number => Math.min(1, Math.sqrt(USUAL_CLUES / clues));

/** Softmax: turns sums into shares that add up to 1. */
export function sharesOf(sums: number[]): number[] {
  const most = Math.max(...sums);
  const powers = sums.map(sum => Math.exp(sum - most));
  const total = powers.reduce((sofar, power) => sofar + power);
  return powers.map(power => power / total);
}

function weigh(passage: string[], { labels, clues }: Weights): { rule: Rule; share: number }[] {
  const known = passage.filter(clue => Object.hasOwn(clues, clue)).map(clue => clues[clue]!);
  if (known.length === 0) return [];
  const sums = labels.map(() => 0);
  const scale = scaleFor(known.length) / 10;
  for (const pairs of known)
    for (let at = 0; at < pairs.length; at += 2) sums[pairs[at]!]! += pairs[at + 1]! * scale;
  return sharesOf(sums).flatMap((share, at) => {
    const rule = byKey.get(labels[at]!);
    return rule ? [{ rule, share }] : [];
  });
}

function rulesWeighed(clues: string[], weights: Weights, flaggedFrom: number): Rule[] {
  const shares = weigh(clues, weights);
  const danger = shares.reduce((sum, { rule, share }) => sum + (rule.redFlag ? share : 0), 0);
  const flagged = danger >= flaggedFrom;
  const named = shares
    .filter(({ rule, share }) => rule.redFlag === flagged && share >= NAMED_FROM)
    .map(({ rule }) => rule);
  return flagged && named.length === 0 ? [lastResort] : named;
}

/** The rules that a message meets by phrase or by weight. Weights add rules, and remove none. */
export function rulesFor({ met, passages, sentences }: Reading, weights: Weights): Rule[] {
  return [
    ...met,
    ...passages.flatMap(clues => rulesWeighed(clues, weights, FLAGGED_FROM)),
    ...sentences
      .flatMap(clues => rulesWeighed(clues, weights, SENTENCE_FLAGGED_FROM))
      .filter(rule => rule.redFlag),
  ];
}
