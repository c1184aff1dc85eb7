import { useState } from 'react';
import {
  addDays,
  type CalendarDate,
  checkPeriod,
  clashingPeriods,
  type CycleOutlook,
  givenEnd,
  inputRefusal,
  type Period,
  type PeriodDates,
  periodDatesSchema,
  type Refusal,
} from '@marea/core';
import { messageOf } from '@api/errors';
import { type Undoable, useDiary, useProfile } from '@hooks/diary';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { periods } from '@i18n/cycle';
import { showToast } from '@store/overlays';

/** As the fields hold them: empty when not chosen. */
interface Dates {
  start: string;
  end: string;
}

interface PeriodForm {
  dates: Dates;
  /** The start is our guess, and she has not changed it. */
  guessed: boolean;
  errors: Partial<Dates> & { save?: string };
  busy: boolean;
  change(changes: Partial<Dates>): void;
  save(then: 'close' | 'addEarlier'): void;
  remove(): void;
}

const END_FAULTS = ['invalid_end_date', 'end_before_start', 'end_in_future', 'period_too_long'];

function entryOf({ start, end }: Dates, original?: Period): PeriodDates & { id?: string } {
  const keepsAssumedEnd = original?.end_assumed && !end && start === original.start_date;
  return keepsAssumedEnd
    ? original
    : { id: original?.id, start_date: start, end_date: end || null };
}

function refusalOf(entry: PeriodDates, outlook: CycleOutlook<Period>): Refusal | null {
  if (!entry.start_date) return { code: 'invalid_start_date', message: periods.firstMissing };
  const { error } = periodDatesSchema.safeParse(entry);
  return error ? inputRefusal(error) : checkPeriod(entry, outlook.periods, outlook.today);
}

export function usePeriodForm(
  outlook: CycleOutlook<Period>,
  original?: Period,
  suggestedStart?: CalendarDate,
): PeriodForm {
  const diary = useDiary();
  const profile = useProfile();
  const [initial, setInitial] = useState<Dates>({
    start: original?.start_date ?? suggestedStart ?? '',
    end: (original && givenEnd(original)) ?? '',
  });
  const [dates, setDates] = useState(initial);
  const [errors, setErrors] = useState<PeriodForm['errors']>({});
  const [busy, setBusy] = useState(false);

  const changed = dates.start !== initial.start || dates.end !== initial.end;
  const close = useDiscardGuard(changed, { question: periods.leave });

  async function commit(action: Promise<Undoable>, done: string, next?: Dates): Promise<void> {
    setBusy(true);
    try {
      showToast(done, (await action).undo);
      if (!next) return close();
      setInitial(next);
      setDates(next);
    } catch (error) {
      setErrors({ save: messageOf(error) });
    }
    setBusy(false);
  }

  /** One cycle before the period just saved, unless she has logged one there. */
  function earlierDates(): Dates {
    const start = addDays(
      dates.start,
      -(outlook.estimate?.averageCycleLength ?? profile.cycle_length),
    );
    const taken =
      clashingPeriods({ start_date: start, end_date: null }, outlook.periods).length > 0;
    return { start: taken ? '' : start, end: '' };
  }

  return {
    dates,
    guessed: !original && dates.start !== '' && dates.start === initial.start,
    errors,
    busy,
    change(changes) {
      setDates(current => ({ ...current, ...changes }));
      setErrors({});
    },
    save(then) {
      const entry = entryOf(dates, original);
      const refusal = refusalOf(entry, outlook);
      setErrors(
        refusal ? { [END_FAULTS.includes(refusal.code) ? 'end' : 'start']: refusal.message } : {},
      );
      if (refusal) return;
      commit(diary.savePeriod(entry), periods.saved, then === 'close' ? undefined : earlierDates());
    },
    remove() {
      if (original) commit(diary.deletePeriod(original.id), periods.deleted);
    },
  };
}
