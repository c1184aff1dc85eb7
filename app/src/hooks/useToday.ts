import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, localDate } from '@marea/core';

const MINUTE_MS = 60_000;

/** Looks on each whole minute, since a change of time zone or clock gives no signal. */
function watchClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    onChange();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const resumed = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    resumed.remove();
  };
}

/** Her calendar day, which moves on at midnight and when the app resumes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, () => localDate(new Date()));
}
