import {
  isBlankDay,
  shownTags,
  tagCatalogue,
  type AccountExport,
  type DayLog,
  type TagRecord,
} from '@marea/core';

/** Leaves deleted days out, and gives each day's tags the names that she now uses. */
export function finishDiaryExport(everything: AccountExport): void {
  const catalogue = tagCatalogue(everything.tags as TagRecord[]);
  everything.day_logs = (everything.day_logs as DayLog[])
    .map(day => ({ ...day, mood_tags: shownTags(catalogue, day.mood_tags).map(tag => tag.name) }))
    .filter(day => !isBlankDay(day))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}
