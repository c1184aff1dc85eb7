import { type ReactElement, type ReactNode, useState } from 'react';
import type { AppointmentParty } from '@marea/core';
import { PagedList } from '@components/PagedList';
import { EmptyState, Segments } from '@components/ui';
import { useAppointments } from '@hooks/queries/booking';
import { appointments as text } from '@i18n/booking';
import { AppointmentCard } from './AppointmentCard';

const OPTIONS = (['upcoming', 'past'] as const).map(value => ({ value, label: text[value] }));

export function AppointmentList({
  viewer,
  whenEmpty,
}: {
  viewer: AppointmentParty;
  whenEmpty?: ReactNode;
}): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  return (
    <PagedList
      pages={useAppointments({ as: viewer, when })}
      header={<Segments label={text.title} options={OPTIONS} value={when} onChange={setWhen} />}
      empty={
        <EmptyState icon="appointment" {...text.empty[viewer][when]}>
          {whenEmpty}
        </EmptyState>
      }
      renderItem={appointment => <AppointmentCard appointment={appointment} viewer={viewer} />}
    />
  );
}
