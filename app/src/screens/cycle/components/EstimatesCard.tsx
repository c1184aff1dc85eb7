import type { ReactElement } from 'react';
import { Button, Card, Divider, Notice, Text } from '@components/ui';
import { useCycle, useCycleSettings } from '@hooks/cycle';
import { estimates } from '@i18n/cycle';
import { CycleStrip } from './CycleStrip';
import { EstimateRows } from './EstimateRows';
import { ExplainLink } from './ExplainLink';
import { PeriodButtons } from './PeriodButtons';
import { PeriodClash } from './PeriodClash';

export function EstimatesCard(): ReactElement {
  const outlook = useCycle();
  const { change } = useCycleSettings();
  const { estimate, today } = outlook;
  const { kind } = outlook.status;
  const hasDates = kind !== 'empty' && kind !== 'paused' && kind !== 'lapsed';
  // Around a period, starting or ending it is what she came for, so it must not need a scroll.
  const buttonsFirst =
    hasDates &&
    !!(outlook.current ?? outlook.awaitingEnd ?? (estimate && today >= estimate.likelyFrom));

  return (
    <Card title={estimates.title}>
      <PeriodClash />
      {buttonsFirst && <PeriodButtons outlook={outlook} />}
      {buttonsFirst && <Divider />}
      {hasDates ? (
        <>
          <CycleStrip outlook={outlook} />
          <EstimateRows outlook={outlook} />
          {estimate && today > estimate.likelyTo && <Notice message={estimates.late} />}
          <ExplainLink />
        </>
      ) : (
        <Text color="quiet">{estimates[kind]}</Text>
      )}
      {(kind === 'paused' || kind === 'lapsed') && (
        <Button
          variant="secondary"
          icon={kind === 'paused' ? 'play' : 'pause'}
          label={kind === 'paused' ? estimates.resume : estimates.pause}
          onPress={() => change({ estimates_paused: kind !== 'paused' })}
        />
      )}
      {!buttonsFirst && <Divider />}
      {!buttonsFirst && <PeriodButtons outlook={outlook} />}
    </Card>
  );
}
