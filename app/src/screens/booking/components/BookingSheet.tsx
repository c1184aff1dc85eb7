import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { newAppointmentSchema, type Slot } from '@marea/core';
import { codeOf } from '@api/errors';
import { bookSlot } from '@api/services/booking';
import { Button, FormTextField, OfflineBanner, Sheet, Text } from '@components/ui';
import { useBookingChange } from '@hooks/queries/booking';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { booking as text, directory, slotTime } from '@i18n/booking';
import { showOnForm } from '@screens/auth/components/fields';
import { FormFailure } from '@screens/auth/components/FormFailure';
import { useOnline } from '@store/connection';
import { showToast } from '@store/overlays';

const schema = newAppointmentSchema.pick({ reason: true });
const GONE = ['slot_taken', 'slot_in_past'];

/** It stays mounted between slots, so that her reason survives a slot that was taken. */
export function BookingSheet({
  slot,
  onClose,
}: {
  slot: Slot | null;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const book = useBookingChange(bookSlot);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [booked, setBooked] = useState(false);
  useDiscardGuard(isDirty);
  useEffect(() => {
    if (booked) navigation.navigate('Appointments');
  }, [booked, navigation]);

  function close(): void {
    form.clearErrors();
    book.reset();
    onClose();
  }

  const submit = form.handleSubmit(({ reason }) => {
    setBooked(false);
    return book.mutateAsync({ slot_id: slot!.id, reason }).then(
      () => {
        form.reset();
        onClose();
        showToast(text.sent);
        setBooked(true);
      },
      error => showOnForm(form, error),
    );
  });

  return (
    <Sheet visible={!!slot} title={text.title} onClose={close}>
      {slot && <Text variant="strong">{slotTime(slot)}</Text>}
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={text.reason}
        hint={text.reasonHint}
      />
      <Text variant="small" color="quiet">
        {text.terms}
      </Text>
      <OfflineBanner message={directory.offline} />
      <FormFailure errors={errors} />
      {GONE.includes(codeOf(book.error) ?? '') ? (
        <Button label={text.chooseAnother} onPress={close} />
      ) : (
        <Button
          label={text.send}
          disabled={!online || !slot}
          busy={isSubmitting}
          onPress={() => submit()}
        />
      )}
    </Sheet>
  );
}
