import type { CalendarDate } from '@marea/core';
import { CycleSettingsScreen } from '@screens/cycle/CycleSettingsScreen';
import { EstimatesExplainedScreen } from '@screens/cycle/EstimatesExplainedScreen';
import { PeriodFormScreen } from '@screens/cycle/PeriodFormScreen';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    /** Edits the period with `id`, or adds one. */
    PeriodForm: { id?: string; suggestedStart?: CalendarDate } | undefined;
    EstimatesExplained: undefined;
    CycleSettings: undefined;
  }
}

export const cycleScreens: Screens = {
  PeriodForm: PeriodFormScreen,
  EstimatesExplained: EstimatesExplainedScreen,
  CycleSettings: CycleSettingsScreen,
};
