import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type CycleEstimate, type CycleOutlook, cyclesAhead } from '@marea/core';
import { Button, IconDisc, Notice, Row, Stack, Text } from '@components/ui';
import { dateWords, estimates, spanWords } from '@i18n/cycle';

interface EstimateProps {
  tone: 'period' | 'fertile' | 'ovulation';
  name: string;
  value: string;
  detail?: string;
}

function Estimate({ tone, name, value, detail }: EstimateProps): ReactElement {
  return (
    <Row accessible gap="md">
      <IconDisc icon={tone} tone={tone} />
      <Stack fill gap={0}>
        <Text variant="small" color="quiet">
          {estimates.label(name)}
        </Text>
        <Text variant={tone === 'period' ? 'heading' : 'strong'}>{value}</Text>
        {!!detail && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function periodDetail({ daysLate, likelyFrom, likelyTo }: CycleEstimate, today: string): string {
  if (daysLate === 0) return estimates.likely(spanWords(likelyFrom, likelyTo, today));
  return today <= likelyTo ? estimates.inRange(dateWords(likelyTo, today)) : estimates.passed;
}

/** Says so when the dates rest on her setting and not on cycles that she logged. */
function Basis({
  estimate,
  logged,
}: {
  estimate: CycleEstimate;
  logged: number;
}): ReactElement | null {
  const navigation = useNavigation();
  if (estimate.countedCycles > 0) return null;
  if (logged === 0) {
    return (
      <Text variant="small" color="quiet">
        {estimates.firstCycle(estimate.averageCycleLength)}
      </Text>
    );
  }
  return (
    <Notice tone="premenstrual" message={estimates.fallback(estimate.averageCycleLength)}>
      <Button
        variant="plain"
        label={estimates.changeLength}
        onPress={() => navigation.navigate('CycleSettings')}
      />
    </Notice>
  );
}

/** The next period, fertile window and ovulation. A date that has gone by says so. */
export function EstimateRows({ outlook }: { outlook: CycleOutlook }): ReactElement | null {
  const { estimate, today } = outlook;
  if (!estimate) return null;
  const { nextPeriod, fertileStart, fertileEnd, ovulation, daysLate } = estimate;
  const following = cyclesAhead(outlook)[1];
  const timing = (first: string, last: string, next?: string): string | undefined => {
    // A late period often means late ovulation, so nothing may suggest that it is over.
    if (last < today) return next ? estimates.thenNext(next) : estimates.maybeLater;
    if (first > today) return undefined;
    return first === last ? estimates.today : estimates.now;
  };

  return (
    <Stack>
      <Estimate
        tone="period"
        name={daysLate > 0 ? estimates.missedPeriod : estimates.nextPeriod}
        value={dateWords(nextPeriod, today)}
        detail={periodDetail(estimate, today)}
      />
      <Estimate
        tone="fertile"
        name={estimates.fertile}
        value={spanWords(fertileStart, fertileEnd, today)}
        detail={timing(
          fertileStart,
          fertileEnd,
          following && spanWords(following.fertileStart, following.fertileEnd, today),
        )}
      />
      <Estimate
        tone="ovulation"
        name={estimates.ovulation}
        value={dateWords(ovulation, today)}
        detail={timing(ovulation, ovulation, following && dateWords(following.ovulation, today))}
      />
      <Basis estimate={estimate} logged={outlook.cycles.length} />
    </Stack>
  );
}
