import type { CalendarDate, Mood } from '@marea/core';
import { useDiary } from '@hooks/diary';
import { moodText } from '@i18n/mood';
import { showFailure, showToast } from '@store/overlays';

/** Saves a day's mood in one tap, and offers Undo once it is on disk. */
export function useQuickMood(date: CalendarDate, dayName: string): (mood: Mood) => void {
  const diary = useDiary();
  return mood =>
    diary
      .saveDay(date, { mood })
      .then(({ undo }) => showToast(moodText.saved(dayName, mood), undo), showFailure);
}
