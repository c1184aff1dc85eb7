import { assault } from './assault';
import { bleeding } from './bleeding';
import { circulation } from './circulation';
import { danger } from './danger';
import { degree } from './degree';
import { hints } from './hints';
import { illness } from './illness';
import { mind } from './mind';
import { pain } from './pain';
import { pregnancy } from './pregnancy';
import { things } from './things';

/** Concepts by name, in the notation of docs/assistant.md. */
export const vocabulary: Record<string, string> = {
  ...things,
  ...degree,
  ...bleeding,
  ...pain,
  ...pregnancy,
  ...illness,
  ...circulation,
  ...mind,
  ...assault,
  ...danger,
  ...hints,
};
