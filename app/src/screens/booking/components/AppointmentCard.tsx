import type { ReactElement } from 'react';
import {
  type Appointment,
  type AppointmentParty,
  type AppointmentStatus,
  isActiveAppointment,
  refuseAppointmentChange,
} from '@marea/core';
import { changeAppointment } from '@api/services/booking';
import { Badge, Button, Card, Notice, Row, Stack, Text, type Tone } from '@components/ui';
import { useBookingChange } from '@hooks/queries/booking';
import { appointments as text, slotTime, statusNames } from '@i18n/booking';
import { useOnline } from '@store/connection';
import { askToConfirm, showFailure, showToast } from '@store/overlays';
import { Fact } from './ProfessionalCard';

const TONES: Record<AppointmentStatus, Tone> = {
  requested: 'premenstrual',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'danger',
  completed: 'fertile',
};

export function AppointmentCard({
  appointment,
  viewer,
}: {
  appointment: Appointment;
  viewer: AppointmentParty;
}): ReactElement {
  const { id, status, cancel_cause, address_text, reason } = appointment;
  const change = useBookingChange(changeAppointment);
  const disabled = !useOnline() || change.isPending;
  const other = viewer === 'member' ? 'professional' : 'member';
  const hersAhead = viewer === 'member' && isActiveAppointment(appointment);
  const may = (to: AppointmentStatus): boolean =>
    status !== to && !refuseAppointmentChange(appointment, to, viewer, Date.now());

  async function changeTo(to: 'confirmed' | 'declined' | 'cancelled'): Promise<void> {
    if (to !== 'confirmed' && !(await askToConfirm(text.ask[to]))) return;
    await change
      .mutateAsync({ id, status: to })
      .then(() => showToast(text.changed(to)), showFailure);
  }

  return (
    <Card>
      <Stack gap="xs">
        <Badge label={statusNames[status]} tone={TONES[status]} />
        <Text role="heading" variant="heading">
          {appointment[`${other}_name`] ?? text.unnamed[other]}
        </Text>
      </Stack>
      <Fact icon="time" text={slotTime(appointment)} />
      {viewer === 'member' && !!address_text && <Fact icon="place" text={address_text} />}
      <Fact icon="note" text={reason} />
      {cancel_cause && <Notice message={text.causes[cancel_cause]} />}
      {hersAhead && !address_text && <Notice message={text.unlisted} />}
      {hersAhead && !may('cancelled') && (
        <Text variant="small" color="quiet">
          {text.tooLate}
        </Text>
      )}
      {may('cancelled') && (
        <Button
          variant="plainDanger"
          label={text.cancel}
          disabled={disabled}
          onPress={() => changeTo('cancelled')}
        />
      )}
      {may('confirmed') && (
        <Row wrap>
          <Button
            fill
            variant="secondary"
            label={text.decline}
            disabled={disabled}
            onPress={() => changeTo('declined')}
          />
          <Button
            fill
            label={text.confirm}
            disabled={disabled}
            onPress={() => changeTo('confirmed')}
          />
        </Row>
      )}
    </Card>
  );
}
