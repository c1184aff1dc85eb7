import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Card, Screen, Segments, Text } from '@components/ui';
import { useCycle } from '@hooks/cycle';
import { calendar } from '@i18n/calendar';
import { estimates, headline, periods } from '@i18n/cycle';
import { EstimateRows } from '@screens/cycle/components/EstimateRows';
import { ExplainLink } from '@screens/cycle/components/ExplainLink';
import { MonthCard } from './components/MonthCard';
import { PeriodList } from './components/PeriodList';

const VIEWS = [
  { value: 'month', label: calendar.month },
  { value: 'list', label: calendar.list },
] as const;

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const outlook = useCycle();
  const [view, setView] = useState<'month' | 'list'>('month');
  const add = (): void => navigation.navigate('PeriodForm');

  return (
    <Screen
      title={calendar.title}
      scroll={view === 'month'}
      action={<Button variant="plain" icon="add" label={periods.add} onPress={add} />}
      pinned={<Segments label={calendar.view} options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'list' ? (
        <PeriodList outlook={outlook} />
      ) : (
        <>
          <MonthCard outlook={outlook} />
          <Card title={calendar.estimates}>
            {outlook.status.kind === 'empty' && <Text color="quiet">{headline.empty}</Text>}
            {outlook.status.kind === 'paused' && <Text color="quiet">{estimates.paused}</Text>}
            {outlook.status.kind === 'lapsed' ? (
              <Text color="quiet">{estimates.lapsed}</Text>
            ) : (
              <>
                <EstimateRows outlook={outlook} />
                {outlook.estimate && <ExplainLink />}
              </>
            )}
          </Card>
        </>
      )}
    </Screen>
  );
}
