import { useMemo } from 'react';
import { usePreference } from '@hooks/diary';
import { DEFAULT_CHOICES, type ReminderChoices } from './plan';

const NOTHING_CHOSEN: Partial<ReminderChoices> = {};

/** Only what she chose is stored, so a kind that a later release adds gets its default. */
export function useChoices(): [
  choices: ReminderChoices,
  choose: (change: Partial<ReminderChoices>) => Promise<void>,
] {
  const [chosen, save] = usePreference('reminders', NOTHING_CHOSEN);
  const choices = useMemo(() => ({ ...DEFAULT_CHOICES, ...chosen }), [chosen]);
  return [choices, change => save({ ...chosen, ...change })];
}
