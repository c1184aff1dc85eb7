import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { type CycleOutlook, frequentSymptoms, symptomWindowStart } from '@marea/core';
import { Card, ErrorState, Row, Skeleton, Stack, Text } from '@components/ui';
import { useDays } from '@hooks/diary';
import { capitalise } from '@i18n/common';
import { cycleInsights } from '@i18n/cycle';
import { radius, themedStyles } from '@theme/index';

export function SymptomsCard({ outlook }: { outlook: CycleOutlook }): ReactElement {
  const styles = useStyles();
  const { periods, today } = outlook;
  const { days: logs, loaded, error, retry } = useDays(symptomWindowStart(today), today);
  const symptoms = useMemo(() => frequentSymptoms(logs, periods, today), [logs, periods, today]);
  const most = symptoms[0]?.days ?? 0;

  return (
    <Card title={cycleInsights.symptoms}>
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && !loaded && <Skeleton rows={2} height={32} />}
      {loaded && (
        <Text variant="small" color="quiet">
          {most ? cycleInsights.symptomsWindow : cycleInsights.noSymptoms}
        </Text>
      )}
      {symptoms.map(({ symptom, days, periodDays }) => (
        <Stack accessible key={symptom} gap="xs">
          <Row spread wrap>
            <Text variant="strong">{capitalise(symptom)}</Text>
            <Text variant="small" color="quiet">
              {cycleInsights.symptomDays(days, periodDays)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * days) / most}%` }]} />
          </View>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.round, backgroundColor: colors.brandWash },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.brand },
}));
