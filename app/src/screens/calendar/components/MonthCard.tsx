import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type CalendarDate, type CycleOutlook, formatDate, monthOf } from '@marea/core';
import { Button, Card, Divider, ErrorState, IconButton, Row, Text } from '@components/ui';
import { useDays } from '@hooks/diary';
import { calendar } from '@i18n/calendar';
import { size, space } from '@theme/index';
import { monthRange, shiftMonth } from '../months';
import { useSwipe } from '../useSwipe';
import { useFirstWeekday } from '../weekStart';
import { FutureDaySheet } from './FutureDaySheet';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';

/** Under this width, seven thumb-sized days need the screen's margins too. */
const NARROW = 7 * size.target + 2 * (space.lg + space.xs);

export function MonthCard({ outlook }: { outlook: CycleOutlook }): ReactElement {
  const { today } = outlook;
  const navigation = useNavigation();
  const narrow = useWindowDimensions().width < NARROW;
  // Counted from today, so that the view moves on with her at the turn of a month.
  const [monthsAway, setMonthsAway] = useState(0);
  const [future, setFuture] = useState({ date: today, visible: false });
  const month = shiftMonth(monthOf(today), monthsAway);
  const { days: logs, error, retry } = useDays(...monthRange(month));

  const step = useCallback((months: number) => setMonthsAway(away => away + months), []);
  const open = useCallback(
    (date: CalendarDate) =>
      date > today ? setFuture({ date, visible: true }) : navigation.navigate('DayLog', { date }),
    [navigation, today],
  );

  return (
    <Card style={[styles.card, narrow && styles.wide]}>
      <Row gap={0} style={styles.header}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {formatDate(`${month}-01`, 'MMMM yyyy')}
        </Text>
        {monthsAway !== 0 && (
          <Button
            variant="plain"
            label={calendar.today}
            aria-label={calendar.goToToday}
            onPress={() => setMonthsAway(0)}
          />
        )}
        <IconButton icon="previous" label={calendar.previous} onPress={() => step(-1)} />
        <IconButton icon="next" label={calendar.next} onPress={() => step(1)} />
      </Row>
      <View {...useSwipe(step)} style={!narrow && styles.inset}>
        <MonthGrid
          month={month}
          firstWeekday={useFirstWeekday()}
          outlook={outlook}
          logs={logs}
          onPress={open}
        />
      </View>
      {error && (
        <View style={styles.failure}>
          <ErrorState error={error} onRetry={retry} />
        </View>
      )}
      <Divider />
      <Legend withEstimates={outlook.estimate !== null} />
      <FutureDaySheet
        {...future}
        outlook={outlook}
        onClose={() => setFuture({ ...future, visible: false })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  wide: { marginHorizontal: -space.md },
  inset: { paddingHorizontal: space.xs },
  header: { minHeight: 56, paddingLeft: space.lg, paddingRight: space.xs },
  failure: { padding: space.md },
  title: { flex: 1 },
});
