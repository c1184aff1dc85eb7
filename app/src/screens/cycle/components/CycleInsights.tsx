import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { averageLength, CYCLES_IN_AVERAGE, countedLengths, usualPeriodLength } from '@marea/core';
import { Button, Card, Divider, EmptyState, Row, Stack, Text } from '@components/ui';
import { useCycle } from '@hooks/cycle';
import { cycleInsights, days, explained, periods } from '@i18n/cycle';
import { CycleChart } from './CycleChart';
import { ExplainLink } from './ExplainLink';
import { SymptomsCard } from './SymptomsCard';

export function CycleInsights(): ReactElement {
  const navigation = useNavigation();
  const outlook = useCycle();
  const counted = countedLengths(outlook.cycles);
  const average = averageLength(counted);
  const shown = outlook.cycles.slice(0, CYCLES_IN_AVERAGE).reverse();
  const usual = usualPeriodLength(outlook.periods);

  return (
    <Stack gap="lg">
      <Card title={cycleInsights.title}>
        {shown.length === 0 ? (
          <EmptyState icon="cycle" title={cycleInsights.emptyTitle} body={explained.noCycles}>
            <Button
              variant="secondary"
              label={periods.addPast}
              onPress={() => navigation.navigate('PeriodForm')}
            />
          </EmptyState>
        ) : (
          <>
            <Stack accessible gap={0}>
              {average !== null && <Text variant="title">{days(average)}</Text>}
              <Text variant="small" color="quiet">
                {average === null ? cycleInsights.noAverage : cycleInsights.average(counted.length)}
              </Text>
            </Stack>
            <CycleChart cycles={shown} average={average} />
            <ExplainLink />
          </>
        )}
        <Divider />
        <Row accessible>
          <Stack fill gap={0}>
            <Text variant="strong">{cycleInsights.periodLength}</Text>
            <Text variant="small" color="quiet">
              {usual ? cycleInsights.periodLengthFrom(usual.periods) : cycleInsights.noPeriodLength}
            </Text>
          </Stack>
          {usual && <Text variant="heading">{days(usual.days)}</Text>}
        </Row>
      </Card>
      <SymptomsCard outlook={outlook} />
    </Stack>
  );
}
