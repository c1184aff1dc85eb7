import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Slot } from '@marea/core';
import { createSlot, deleteSlot } from '@api/services/booking';
import { PagedList } from '@components/PagedList';
import { Badge, EmptyState, IconButton, ListRow, Notice, RowGroup } from '@components/ui';
import { useBookingChange, useOwnProfessional, useOwnSlots } from '@hooks/queries/booking';
import { application, slots as text, slotTime } from '@i18n/booking';
import { showFailure, showToast } from '@store/overlays';
import { SlotForm } from './components/SlotForm';

export function SlotsPanel(): ReactElement {
  const waiting = useOwnProfessional().data?.approved === false;
  const removal = useBookingChange(deleteSlot);
  const undo = useBookingChange(createSlot);
  const remove = (slot: Slot): Promise<void> =>
    removal
      .mutateAsync(slot.id)
      .then(() => showToast(text.deleted, () => undo.mutateAsync(slot)), showFailure);
  return (
    <PagedList
      pages={useOwnSlots()}
      header={
        <>
          {waiting && <Notice message={application.waiting} />}
          <SlotForm />
        </>
      }
      empty={<EmptyState icon="time" {...text.empty} />}
      renderItem={slot => (
        <RowGroup>
          <ListRow
            title={slotTime(slot)}
            trailing={
              slot.is_booked ? (
                <View>
                  <Badge tone="success" label={text.booked} />
                </View>
              ) : (
                <IconButton
                  icon="remove"
                  color="quiet"
                  label={text.remove(slotTime(slot))}
                  disabled={removal.isPending}
                  onPress={() => remove(slot)}
                />
              )
            }
          />
        </RowGroup>
      )}
    />
  );
}
