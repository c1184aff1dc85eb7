import type { ReactElement } from 'react';
import { Screen } from '@components/ui';
import { insights } from '@i18n/insights';
import { MoodInsights } from './components/MoodInsights';

export function InsightsScreen(): ReactElement {
  return (
    <Screen title={insights.title}>
      <MoodInsights />
    </Screen>
  );
}
