import { type ReactElement, type ReactNode, useState } from 'react';
import type { AppointmentParty } from '@marea/core';
import { SegmentedList } from '@components/SegmentedList';
import { useAppointments } from '@hooks/queries/booking';
import { appointments as text } from '@i18n/booking';
import { AppointmentCard } from './AppointmentCard';

export function AppointmentList({
  viewer,
  whenEmpty,
}: {
  viewer: AppointmentParty;
  whenEmpty?: ReactNode;
}): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  return (
    <SegmentedList
      text={{ filter: text.title, segments: text.segments, empty: text.empty[viewer] }}
      segment={when}
      onSegment={setWhen}
      pages={useAppointments({ as: viewer, when })}
      emptyIcon="appointment"
      whenEmpty={whenEmpty}
      renderItem={appointment => <AppointmentCard appointment={appointment} viewer={viewer} />}
    />
  );
}
