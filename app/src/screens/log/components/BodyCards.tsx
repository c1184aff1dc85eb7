import type { ReactElement } from 'react';
import { type CalendarDate, type DayFields, FLOWS, SYMPTOMS } from '@marea/core';
import { Card, Chip, ChipGroup } from '@components/ui';
import { flowNames } from '@i18n/common';
import { dayLog } from '@i18n/mood';
import { PeriodOffer } from '@screens/cycle/components/PeriodOffer';
import { toggled } from '../toggled';

interface BodyCardsProps {
  date: CalendarDate;
  values: Pick<DayFields, 'flow' | 'symptoms'>;
  onChange: (fields: Partial<DayFields>) => void;
}

/** Flow and symptoms. Tapping the chosen flow again takes it back. */
export function BodyCards({
  date,
  values: { flow, symptoms },
  onChange,
}: BodyCardsProps): ReactElement {
  return (
    <>
      <Card title={dayLog.flow}>
        <ChipGroup role="radiogroup" aria-label={dayLog.flow}>
          {FLOWS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={flowNames[option]}
              selected={option === flow}
              onPress={() => onChange({ flow: option === flow ? null : option })}
            />
          ))}
        </ChipGroup>
        <PeriodOffer date={date} flow={flow} />
      </Card>
      <Card title={dayLog.symptoms}>
        <ChipGroup>
          {[...new Set([...SYMPTOMS, ...symptoms])].map(symptom => (
            <Chip
              key={symptom}
              label={symptom}
              selected={symptoms.includes(symptom)}
              onPress={() => onChange({ symptoms: toggled(symptoms, symptom) })}
            />
          ))}
        </ChipGroup>
      </Card>
    </>
  );
}
