import { useMemo } from 'react';
import {
  type CycleOutlook,
  cycleOutlook,
  type Period,
  type PeriodDates,
  type ProfileFields,
} from '@marea/core';
import { showFailure, showToast } from '@store/overlays';
import { type DiaryActions, useDiary, usePeriods, useProfile } from './diary';
import { useToday } from './useToday';

/** Her periods, cycles, estimate and status, as of today. */
export function useCycle(): CycleOutlook<Period> {
  const periods = usePeriods();
  const profile = useProfile();
  const today = useToday();
  return useMemo(() => cycleOutlook({ periods, profile, today }), [periods, profile, today]);
}

/** For one-tap changes: saves, then says `done` with Undo, or shows why it failed. */
export function useQuickPeriodSave(): (
  period: PeriodDates & { id?: string },
  done: string,
) => void {
  const { savePeriod } = useDiary();
  return (period, done) => {
    savePeriod(period).then(({ undo }) => showToast(done, undo), showFailure);
  };
}

export function useCycleSettings(): {
  profile: ProfileFields;
  change: (changes: Parameters<DiaryActions['saveProfile']>[0]) => void;
} {
  const { saveProfile } = useDiary();
  return { profile: useProfile(), change: changes => void saveProfile(changes).catch(showFailure) };
}
