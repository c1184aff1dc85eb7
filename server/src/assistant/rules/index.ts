import { bodyTopics } from './bodyTopics';
import { lifeTopics } from './lifeTopics';
import { redFlags } from './redFlags';
import type { Rule } from './rule';

export type { Rule };

/** In the order that replies show them. */
export const rules: Rule[] = [
  ...redFlags.map(rule => ({ ...rule, redFlag: true })),
  ...[...bodyTopics, ...lifeTopics].map(rule => ({ ...rule, redFlag: false })),
];
