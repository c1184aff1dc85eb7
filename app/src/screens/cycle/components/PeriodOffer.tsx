import type { ReactElement } from 'react';
import { type CalendarDate, daysBetween, type Flow, offerForFlow, periodOn } from '@marea/core';
import { Button, Notice } from '@components/ui';
import { useCycle, useQuickPeriodSave } from '@hooks/cycle';
import { dateWords, flowOffer, periods, periodPhrase } from '@i18n/cycle';

interface PeriodOfferProps {
  date: CalendarDate;
  flow: Flow | null;
}

/** Says whether a day is in a period, and offers the change that its flow suggests. */
export function PeriodOffer({ date, flow }: PeriodOfferProps): ReactElement | null {
  const outlook = useCycle();
  const save = useQuickPeriodSave();
  const { today } = outlook;
  const period = periodOn(date, outlook);
  const offer = offerForFlow(date, flow, outlook);

  if (period) {
    const day = daysBetween(period.start_date, date) + 1;
    return (
      <Notice
        tone="period"
        icon="period"
        message={flowOffer.inside(day, dateWords(period.start_date, today))}
      >
        {offer?.dates.end_date && (
          <Button
            label={flowOffer.endAction(dateWords(offer.dates.end_date, today))}
            onPress={() => save({ ...period, ...offer.dates }, periods.ended)}
          />
        )}
      </Notice>
    );
  }
  if (!offer) return null;
  return offer.kind === 'start' ? (
    <Notice tone="period" icon="flow" message={flowOffer.start}>
      <Button label={flowOffer.startAction} onPress={() => save(offer.dates, periods.started)} />
    </Notice>
  ) : (
    <Notice tone="period" icon="flow" message={flowOffer.extend(periodPhrase(offer.period, today))}>
      <Button
        label={flowOffer.extendAction}
        onPress={() => save({ ...offer.period, ...offer.dates }, flowOffer.extended)}
      />
    </Notice>
  );
}
