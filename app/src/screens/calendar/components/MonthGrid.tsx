import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
// The package's index brings its agenda and timeline, with moment and a list library.
import Calendar from 'react-native-calendars/src/calendar';
import { type CalendarDate, calendarMarks, type CycleOutlook, type DayLog } from '@marea/core';
import { Row, Text } from '@components/ui';
import { calendar } from '@i18n/calendar';
import { space } from '@theme/index';
import { monthRange } from '../months';
import { DayCell, MonthDaysContext } from './DayCell';

interface MonthGridProps {
  month: string;
  firstWeekday: number;
  outlook: CycleOutlook;
  /** This month's. */
  logs: readonly DayLog[];
  onPress: (date: CalendarDate) => void;
}

/** With no gap between weeks, a mood's face sits as near the date below it as its own. */
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: space.xs };

function Weekdays({ firstDay }: { firstDay: number }): ReactElement {
  const names = [...calendar.weekdays.slice(firstDay), ...calendar.weekdays.slice(0, firstDay)];
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {names.map(name => (
        <Text
          key={name}
          variant="caption"
          color="quiet"
          centred
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </Row>
  );
}

export function MonthGrid({
  month,
  firstWeekday,
  outlook,
  logs,
  onPress,
}: MonthGridProps): ReactElement {
  const days = useMemo(
    () => ({
      today: outlook.today,
      marks: calendarMarks(outlook, ...monthRange(month)),
      logs: new Map(logs.map(log => [log.date, log])),
      onPress,
    }),
    [outlook, month, logs, onPress],
  );
  return (
    <MonthDaysContext value={days}>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={DayCell}
        theme={THEME}
        style={styles.grid}
      />
    </MonthDaysContext>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0, paddingBottom: space.xs },
  weekdays: { paddingBottom: space.xs },
  weekday: { flex: 1 },
});
