import {
  type CyclePart,
  LEAST_FOR_AVERAGE,
  LEAST_FOR_CHANGE,
  LEAST_FOR_PART,
  type MoodFinding,
  PATTERN_NEEDS,
} from '@marea/core';
import { plural } from './common';

/** "3.6". */
export function score(average: number): string {
  return average.toFixed(1);
}

const days = (count: number): string => plural(count, 'day');

export const insights = {
  title: 'Insights',
  subject: 'Insights on',
  mood: 'Mood',
  cycle: 'Cycle',
  history: 'History',
  historyDetail: 'Search every day by note, tag or mood',
};

export const trendText = {
  latest: 'Last 30 days',
  past: '30 days',
  earlier: 'Earlier 30 days',
  later: 'Later 30 days',
  backToLatest: 'Back to the last 30 days',
  chart: (span: string, logged: number, average: number | null): string =>
    average === null
      ? `Mood chart, ${span}: no moods logged.`
      : `Mood chart, ${span}: ${days(logged)} logged, average ${score(average)} out of 5.`,
  emptyLatest: 'No moods to show yet',
  emptyLatestBody: 'Log one and your trend begins.',
  emptyPast: 'No moods in these 30 days',
  emptyPastBody: 'Choose a day to fill it in.',
  arriving: 'Your diary is still arriving',
  arrivingBody: 'Stay online and your moods will appear here.',
  mood: 'Mood',
  average: '7-day average',
  averageNeeds: `An average needs ${LEAST_FOR_AVERAGE} moods in a week`,
  period: 'Period',
  lightUp: 'Light up a tag',
  tagChip: (name: string, count: number): string => `${name} · ${count}`,
  tagDays: (name: string, count: number): string => `${name}, ${days(count)}`,
  showList: 'Show as a list',
  hideList: 'Hide the list',
};

export const dayText = {
  chosen: 'Chosen day',
  previous: 'Previous day',
  next: 'Next day',
  noMood: 'No mood logged',
  mood: (name: string, mood: number): string => `${name}, ${mood} of 5`,
  period: 'Period day',
  average: (average: number): string => `7-day average ${score(average)}`,
  open: 'Open this day',
  log: 'Log this day',
  logToday: 'Log today',
};

export const summaryText = {
  title: 'Summary',
  average: 'Average mood',
  outOfFive: 'of 5',
  logged: 'Days logged',
  outOfThirty: 'of 30',
  change: (change: number, before: number): string =>
    change === 0
      ? `The same as the 30 days before (${score(before)})`
      : `${score(Math.abs(change))} ${change > 0 ? 'higher' : 'lower'} than the 30 days before (${score(before)})`,
  noChange: `To compare with the 30 days before, each needs ${days(LEAST_FOR_CHANGE)} with a mood.`,
  spread: 'Spread of moods',
  topTags: 'Top tags',
  noTags: 'Add tags to a day and the ones you use most will show here.',
  days,
};

export const cyclePartText = {
  title: 'Mood through your cycle',
  names: {
    period: 'Period',
    after: 'After it',
    middle: 'Mid-cycle',
    premenstrual: 'Week before',
  } satisfies Record<CyclePart, string>,
  spoken: {
    period: 'During your period',
    after: 'After your period',
    middle: 'Mid-cycle',
    premenstrual: 'The week before your period',
  } satisfies Record<CyclePart, string>,
  describe: (part: string, average: number | null, count: number): string =>
    average === null
      ? `${part}: too few days so far (${count})`
      : `${part}: average ${score(average)} out of 5, from ${days(count)}`,
  none: '–',
  days,
  note: 'Your average over the last year, with your cycles lined up. Small differences can be chance.',
  needsMoods: `Each part shows once it has ${days(LEAST_FOR_PART)} with a mood.`,
  lateDays: 'Days late in a cycle count once you log the next period.',
  needsPeriod: 'Log a period in the Calendar to see your mood beside your cycle.',
  openCalendar: 'Open the Calendar',
};

function whichDays({ kind, key }: MoodFinding): string {
  if (kind === 'tag') return `on days with ${key}`;
  return key === 'period' ? 'during your period' : 'in the week before your period';
}

function evidence(finding: MoodFinding): string {
  const these = `${score(finding.average)} on ${days(finding.days)}`;
  const others = `${score(finding.otherAverage)} on ${finding.otherDays}`;
  if (finding.kind === 'tag') return `${these} with ${finding.key}, ${others} other days.`;
  const when = finding.key === 'period' ? 'of a period' : 'in the week before a period';
  return `${these} ${when}, ${others} days outside your period and the week before it.`;
}

export const patternText = {
  title: 'Patterns',
  headline: (finding: MoodFinding): string =>
    `Your mood is ${finding.difference < 0 ? 'lower' : 'higher'} ${whichDays(finding)}`,
  evidence,
  these: 'These days',
  others: 'Other days',
  caution:
    'From your last year. A pattern shows what goes together, not what causes it, and is not a diagnosis.',
  tooEarly: 'Too early to tell',
  needsDays: (count: number): string =>
    `Log your mood on ${plural(count, 'more day')} and the search for patterns begins.`,
  progress: (count: number): string => `${count} of ${PATTERN_NEEDS.moodDays} days`,
  nothingToCompare: 'Nothing to compare yet',
  none: 'No clear pattern',
  noneBody: (moodDays: number, tags: number, phases: number): string => {
    const subjects = [tags > 0 && plural(tags, 'tag'), phases > 0 && 'your cycle'].filter(Boolean);
    return `Across ${days(moodDays)}, no link with ${subjects.join(' or ')} stands out from ordinary ups and downs. Smaller patterns can take months to show.`;
  },
  needsTags: `To compare a tag such as poor sleep or exercise, it needs ${days(PATTERN_NEEDS.days)} with it and ${PATTERN_NEEDS.days} without, not all in a row. Feelings are left out.`,
  needsCycles: `To compare your period and the week before it, log your mood around ${PATTERN_NEEDS.stretches} periods.`,
};
