import type { ReactElement } from 'react';
import { addDays, type CalendarDate, type CycleEstimate, daysBetween } from '@marea/core';
import { ListRow, Notice, RowGroup, Screen, Text } from '@components/ui';
import { useCycle } from '@hooks/cycle';
import { dateWords, estimates, explained, headline } from '@i18n/cycle';
import { CycleHistory } from './components/CycleHistory';

function Steps({
  estimate,
  today,
}: {
  estimate: CycleEstimate;
  today: CalendarDate;
}): ReactElement {
  const { nextPeriod, averageCycleLength: length, likelyTo, countedCycles } = estimate;
  const lastStart = dateWords(addDays(nextPeriod, -length), today);
  return (
    <RowGroup>
      <ListRow icon="cycle" title={explained.average} detail={explained.averageBody(estimate)} />
      <ListRow
        icon="period"
        tone="period"
        title={estimates.nextPeriod}
        detail={explained.nextBody(lastStart, length, dateWords(nextPeriod, today))}
      />
      <ListRow
        icon="flow"
        tone="period"
        title={explained.range}
        detail={explained.rangeBody(daysBetween(nextPeriod, likelyTo), countedCycles)}
      />
      <ListRow
        icon="ovulation"
        tone="ovulation"
        title={estimates.ovulation}
        detail={explained.ovulationBody}
      />
      <ListRow
        icon="fertile"
        tone="fertile"
        title={estimates.fertile}
        detail={explained.fertileBody}
      />
    </RowGroup>
  );
}

export function EstimatesExplainedScreen(): ReactElement {
  const outlook = useCycle();
  const { estimate, status, today } = outlook;
  return (
    <Screen title={estimates.explain}>
      <Notice icon="warning" message={estimates.notContraception} />
      {estimate ? (
        <Steps estimate={estimate} today={today} />
      ) : (
        <Text color="quiet">{status.kind === 'paused' ? headline.paused : headline.empty}</Text>
      )}
      <CycleHistory outlook={outlook} />
    </Screen>
  );
}
