import type { ReactElement } from 'react';
import { AppointmentList } from './components/AppointmentList';

export function BookingsPanel(): ReactElement {
  return <AppointmentList viewer="professional" />;
}
