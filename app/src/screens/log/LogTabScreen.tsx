import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import type { CalendarDate } from '@marea/core';
import { useToday } from '@hooks/useToday';
import type { TabRoutes } from '@navigation/routes';
import { DayEditor } from './components/DayEditor';

/** The centre tab. It follows today, except that a log being edited at midnight keeps its date. */
export function LogTabScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Log'>): ReactElement {
  const today = useToday();
  const [held, setHeld] = useState<CalendarDate | null>(null);
  const date = held ?? today;

  useEffect(() => navigation.addListener('tabPress', () => setHeld(null)), [navigation]);

  const finish = (): void => {
    setHeld(null);
    navigation.navigate('Calendar');
  };
  return (
    <DayEditor
      key={date}
      date={date}
      onStep={next => setHeld(next === today ? null : next)}
      onUnsaved={unsaved => {
        if (date === today) setHeld(unsaved ? date : null);
      }}
      onDone={finish}
    />
  );
}
