import type { ReactElement } from 'react';
import { Screen } from '@components/ui';
import { estimates } from '@i18n/cycle';
import { CycleSettings } from './components/CycleSettings';

/** The cycle section of Settings on its own, one tap from an estimate that rests on it. */
export function CycleSettingsScreen(): ReactElement {
  return (
    <Screen title={estimates.changeLength}>
      <CycleSettings />
    </Screen>
  );
}
