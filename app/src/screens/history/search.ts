import { type DayLog, type Mood, searchForm, shownTags, type TagCatalogue } from '@marea/core';
import { moodNames } from '@i18n/common';

export interface HistoryFilter {
  text: string;
  /** Any of these. */
  moods: readonly Mood[];
  /** All of these, by key. */
  tags: readonly string[];
}

export const NO_FILTER: HistoryFilter = { text: '', moods: [], tags: [] };

/** Finds the days that hold every word, latest first. It folds each day's text once. */
export function historySearch(
  days: readonly DayLog[],
  catalogue: TagCatalogue,
): (filter: HistoryFilter) => DayLog[] {
  const latestFirst = [...days].reverse();
  const folded = new Map<DayLog, string>();
  const textOf = (day: DayLog): string => {
    if (!folded.has(day)) {
      const tags = shownTags(catalogue, day.mood_tags).map(tag => tag.name);
      const mood = day.mood ? moodNames[day.mood] : '';
      folded.set(day, searchForm([day.note, mood, ...tags, ...day.symptoms].join(' ')));
    }
    return folded.get(day)!;
  };

  return ({ text, moods, tags }) => {
    const words = searchForm(text).split(' ').filter(Boolean);
    return latestFirst.filter(
      day =>
        (moods.length === 0 || (day.mood !== null && moods.includes(day.mood))) &&
        tags.every(key => day.mood_tags.some(stored => catalogue.resolve(stored)?.key === key)) &&
        words.every(word => textOf(day).includes(word)),
    );
  };
}
