import { mean } from 'simple-statistics';
import { addDays } from '../common';
import { ANALYSED_DAYS, moodDays } from './days';
import type { MoodDiary } from './patterns';
import { type CyclePlace, cyclePlacer } from './phases';

/** In the order of a cycle. */
export const CYCLE_PARTS = ['period', 'after', 'middle', 'premenstrual'] as const;
export type CyclePart = (typeof CYCLE_PARTS)[number];

/** An average of fewer days says more about those days than about the part. */
export const LEAST_FOR_PART = 3;

/** "After" runs to this cycle day. The middle takes up whatever a cycle's length leaves. */
const AFTER_ENDS_ON_DAY = 12;

export interface PartMood {
  part: CyclePart;
  days: number;
  average: number | null;
}

function partOf({ phase, cycleDay }: CyclePlace): CyclePart {
  if (phase !== 'between') return phase;
  return cycleDay <= AFTER_ENDS_ON_DAY ? 'after' : 'middle';
}

/**
 * The last year's average mood in each part of her cycle. Cycles are lined up from both ends, so
 * the week before a period is the same part in a short cycle and a long one.
 */
export function moodThroughCycle({ logs, periods, today }: MoodDiary): PartMood[] {
  const placeOf = cyclePlacer(periods, today);
  const moods: Record<CyclePart, number[]> = {
    period: [],
    after: [],
    middle: [],
    premenstrual: [],
  };
  for (const { day, mood } of moodDays(logs, addDays(today, 1 - ANALYSED_DAYS), today)) {
    const place = placeOf(day);
    if (place) moods[partOf(place)].push(mood);
  }
  return CYCLE_PARTS.map(part => ({
    part,
    days: moods[part].length,
    average: moods[part].length >= LEAST_FOR_PART ? mean(moods[part]) : null,
  }));
}
