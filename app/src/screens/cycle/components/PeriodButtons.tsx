import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type CycleOutlook, offerForFlow, type Period } from '@marea/core';
import { Button, IconButton, Row, Stack, Text } from '@components/ui';
import { useQuickPeriodSave } from '@hooks/cycle';
import { dateWords, flowOffer, periods } from '@i18n/cycle';
import { space } from '@theme/index';

function prompt({ current, awaitingEnd, today }: CycleOutlook): string {
  if (awaitingEnd?.end_date) return periods.assumed(dateWords(awaitingEnd.end_date, today));
  if (awaitingEnd) return periods.since(dateWords(awaitingEnd.start_date, today));
  if (!current) return periods.ask;
  // After a flight west, its dates can lie on her tomorrow.
  return current.end_date === today
    ? periods.lastDay
    : periods.since(dateWords(current.start_date, today));
}

/** One tap starts or ends a period today. The two sit apart, so a double tap cannot do both. */
export function PeriodButtons({ outlook }: { outlook: CycleOutlook<Period> }): ReactElement {
  const navigation = useNavigation();
  const save = useQuickPeriodSave();
  const { current, awaitingEnd, today } = outlook;
  const recent = current ?? awaitingEnd;
  // Bleeding just after a period belongs to it, and a second start would move every estimate.
  const offer = recent ? null : offerForFlow(today, 'light', outlook);
  const resumed = offer?.kind === 'extend' ? { ...offer.period, ...offer.dates } : null;

  return (
    <Stack gap="sm">
      <Row>
        <Text variant="label" style={styles.prompt}>
          {prompt(outlook)}
        </Text>
        {recent && (
          <IconButton
            icon="edit"
            color="brand"
            label={periods.edit}
            onPress={() => navigation.navigate('PeriodForm', { id: recent.id })}
            style={styles.edit}
          />
        )}
      </Row>
      <Row wrap>
        {resumed && (
          <Button
            fill
            variant="secondary"
            icon="period"
            label={periods.extendToToday}
            onPress={() => save(resumed, flowOffer.extended)}
          />
        )}
        {!recent && !resumed && (
          <Button
            fill
            icon="period"
            label={periods.startedToday}
            onPress={() => save({ start_date: today, end_date: null }, periods.started)}
          />
        )}
        <Button
          fill
          variant="secondary"
          label={periods.addPast}
          onPress={() => navigation.navigate('PeriodForm')}
        />
        {awaitingEnd && (
          <Button
            fill
            variant={current ? 'primary' : 'secondary'}
            icon="done"
            label={periods.endedToday}
            onPress={() =>
              save({ ...awaitingEnd, end_date: today, end_assumed: false }, periods.ended)
            }
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
  edit: { marginTop: -space.md, marginBottom: -space.sm, marginRight: -space.sm },
});
