import { type ReactElement, useState } from 'react';
import { type CalendarDate, type DayFields, SYMPTOMS } from '@marea/core';
import { Card, Chip, ChipGroup } from '@components/ui';
import { dayLog } from '@i18n/mood';
import { PeriodOffer } from '@screens/cycle/components/PeriodOffer';
import { toggled } from '../toggled';
import { FlowPicker } from './FlowPicker';
import { FOLDED, MoreChip } from './MoreChip';

interface BodyCardsProps {
  date: CalendarDate;
  values: Pick<DayFields, 'flow' | 'symptoms'>;
  onChange: (fields: Partial<DayFields>) => void;
}

/** Flow and symptoms. A chosen symptom shows even while the rest are folded. */
export function BodyCards({
  date,
  values: { flow, symptoms },
  onChange,
}: BodyCardsProps): ReactElement {
  const [folded, setFolded] = useState(true);
  const offered = folded ? SYMPTOMS.slice(0, FOLDED) : SYMPTOMS;
  return (
    <>
      <Card title={dayLog.flow}>
        <FlowPicker flow={flow} onChange={next => onChange({ flow: next })} />
        <PeriodOffer date={date} flow={flow} />
      </Card>
      <Card title={dayLog.symptoms}>
        <ChipGroup>
          {[...new Set([...offered, ...symptoms])].map(symptom => (
            <Chip
              key={symptom}
              label={symptom}
              selected={symptoms.includes(symptom)}
              onPress={() => onChange({ symptoms: toggled(symptoms, symptom) })}
            />
          ))}
          {folded && <MoreChip group={dayLog.symptoms} onPress={() => setFolded(false)} />}
        </ChipGroup>
      </Card>
    </>
  );
}
