import { type ReactElement, useState } from 'react';
import { instantOnClock, SLOT_MINUTES } from '@marea/core';
import { createSlot } from '@api/services/booking';
import { Button, Card, DateField, ErrorState, Stepper, TimeField } from '@components/ui';
import { useBookingChange } from '@hooks/queries/booking';
import { useToday } from '@hooks/useToday';
import { slots as text } from '@i18n/booking';
import { useOnline } from '@store/connection';
import { showToast } from '@store/overlays';

const STEP_MINUTES = 5;

export function SlotForm(): ReactElement {
  const today = useToday();
  const online = useOnline();
  const create = useBookingChange(createSlot);
  const [date, setDate] = useState(today);
  const [time, setTime] = useState('');
  const [minutes, setMinutes] = useState<number>(SLOT_MINUTES.usual);
  const [failure, setFailure] = useState<unknown>(null);

  function add(): void {
    const starts_at = instantOnClock(date, time);
    if (typeof starts_at !== 'string') return setFailure(starts_at);
    setFailure(null);
    create
      .mutateAsync({ starts_at, duration_min: minutes })
      .then(() => showToast(text.added), setFailure);
  }

  return (
    <Card title={text.title}>
      <DateField label={text.date} min={today} value={date} onChange={setDate} />
      <TimeField label={text.time} hint={text.timeHint} value={time} onChange={setTime} />
      <Stepper
        label={text.length}
        value={minutes / STEP_MINUTES}
        min={SLOT_MINUTES.min / STEP_MINUTES}
        max={SLOT_MINUTES.max / STEP_MINUTES}
        describe={steps => text.minutes(steps * STEP_MINUTES)}
        onChange={steps => setMinutes(steps * STEP_MINUTES)}
      />
      {!!failure && <ErrorState error={failure} />}
      <Button label={text.add} disabled={!online} busy={create.isPending} onPress={add} />
    </Card>
  );
}
