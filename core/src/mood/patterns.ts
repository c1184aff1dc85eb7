import { mean, sampleVariance, sum } from 'simple-statistics';
import { addDays, type CalendarDate } from '../common';
import type { PeriodDates } from '../diary/records';
import {
  canCompare,
  type Comparison,
  PATTERN_NEEDS,
  phaseComparisons,
  tagComparisons,
} from './comparisons';
import { ANALYSED_DAYS, type MoodDay, moodDays, type MoodLog } from './days';
import { cyclePlacer } from './phases';
import { type Column, doubtOfDip } from './regression';

export interface MoodDiary {
  logs: readonly MoodLog[];
  periods: readonly PeriodDates[];
  today: CalendarDate;
}

export interface MoodPattern {
  kind: 'tag' | 'phase';
  /** The tag as the logs spell it, or 'period' or 'premenstrual'. */
  key: string;
  /** Negative when mood is lower on those days. */
  difference: number;
  days: number;
  otherDays: number;
}

export interface MoodFinding extends MoodPattern {
  average: number;
  otherAverage: number;
}

export interface MoodAnalysis {
  /** Largest difference first. */
  findings: MoodFinding[];
  moodDays: number;
  /** How many more days with a mood are needed before anything is compared. */
  moodDaysNeeded: number;
  /** How many tags have enough days to be compared. */
  comparedTags: number;
  /** The phases that have. */
  comparedPhases: string[];
}

/** The chance of any false finding that all the comparisons of one look share. */
const FALSE_FINDING_CHANCE = 0.025;

/** How that chance is split. The tags divide their share equally. */
const SHARES = { premenstrual: 0.14, period: 0.08, tags: 0.78 };

/** Of a phase's share, the part spent on a dip. A lift in these phases is much rarer. */
const PHASE_DIP_SHARE = 0.85;

/** A smaller difference is not worth her attention, however sure it is. */
const LEAST_DIFFERENCE = 0.3;

/** In standard errors, each side with its own spread, so that a few extreme days cannot pass. */
const LEAST_PLAIN_EVIDENCE = 2.5;

function findingOf({ kind, key, moods, otherMoods }: Comparison): MoodFinding {
  const average = mean(moods);
  const otherAverage = mean(otherMoods);
  const counts = { days: moods.length, otherDays: otherMoods.length };
  return { kind, key, difference: average - otherAverage, ...counts, average, otherAverage };
}

/** The two averages that she is shown must be convincing as they stand. */
function isPlainToSee(comparison: Comparison): boolean {
  const sides = [comparison.moods, comparison.otherMoods];
  const error = Math.sqrt(sum(sides.map(moods => sampleVariance(moods) / moods.length)));
  const size = Math.abs(findingOf(comparison).difference);
  return size >= LEAST_DIFFERENCE && size >= LEAST_PLAIN_EVIDENCE * error;
}

/**
 * Holm's step-down, weighted. What is found joins the model before the rest are tried again, so a
 * finding neither hides another nor lends its effect to one that merely falls on the same days.
 */
function confirm(days: readonly MoodDay[], compared: Comparison[], given: Column[]): Comparison[] {
  const tagCount = compared.filter(({ kind }) => kind === 'tag').length;
  const shareOf = ({ kind, key }: Comparison): number =>
    kind === 'tag' ? SHARES.tags / tagCount : SHARES[key === 'period' ? key : 'premenstrual'];

  const candidates = compared.filter(isPlainToSee);
  if (candidates.length === 0) return [];
  const doubt = doubtOfDip(days);

  const found: Comparison[] = [];
  const isOpen = (comparison: Comparison): boolean => !found.includes(comparison);
  for (;;) {
    const chance = FALSE_FINDING_CHANCE / sum(compared.filter(isOpen).map(shareOf));
    const model = [...given, ...found.map(({ column }) => column)];
    const passed = candidates
      .filter(isOpen)
      .map(comparison => {
        const dipShare = comparison.kind === 'phase' ? PHASE_DIP_SHARE : 0.5;
        const tail = doubt(comparison.column, model);
        const isDip = findingOf(comparison).difference < 0;
        const p = isDip ? tail / dipShare : (1 - tail) / (1 - dipShare);
        return { comparison, p };
      })
      .filter(({ comparison, p }) => p <= chance * shareOf(comparison))
      .sort((a, b) => a.p - b.p)
      .map(({ comparison }) => comparison);

    // A phase goes first: a tag that she only uses before a period must not explain the phase away.
    const next = passed.find(({ kind }) => kind === 'phase') ?? passed[0];
    if (!next) return found;
    found.push(next);
  }
}

/** The last year's patterns with their evidence, and how much there was to look at. */
export function analyseMood({ logs, periods, today }: MoodDiary): MoodAnalysis {
  const days = moodDays(logs, addDays(today, 1 - ANALYSED_DAYS), today);
  const placeOf = cyclePlacer(periods, today);
  const phases = days.map(({ day }) => placeOf(day)?.phase);
  const moodDaysNeeded = Math.max(0, PATTERN_NEEDS.moodDays - days.length);
  const compared = [...phaseComparisons(days, phases), ...tagComparisons(days)].filter(canCompare);
  const comparedPhases = compared.filter(({ kind }) => kind === 'phase').map(({ key }) => key);

  // Days of unknown phase get a level of their own, which keeps them out of the phases' baseline.
  const unplaced = phases.map(phase => Number(!phase));
  const given = comparedPhases.length > 0 && unplaced.includes(1) ? [unplaced] : [];
  const findings = (moodDaysNeeded > 0 ? [] : confirm(days, compared, given))
    .map(findingOf)
    .sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));

  const comparedTags = compared.length - comparedPhases.length;
  return { findings, moodDays: days.length, moodDaysNeeded, comparedTags, comparedPhases };
}

/** The tags and cycle phases on which her mood differs by more than chance would explain. */
export function findMoodPatterns(diary: MoodDiary): MoodPattern[] {
  return analyseMood(diary).findings.map(({ average, otherAverage, ...pattern }) => pattern);
}
