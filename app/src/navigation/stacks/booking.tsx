import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Professional: { id: string };
  }
}

export const bookingScreens = {
  Directory: onDemand(() => import('@screens/booking/DirectoryScreen'), 'DirectoryScreen'),
  Professional: onDemand(() => import('@screens/booking/ProfessionalScreen'), 'ProfessionalScreen'),
  Appointments: onDemand(() => import('@screens/booking/AppointmentsScreen'), 'AppointmentsScreen'),
  ProfessionalForm: onDemand(
    () => import('@screens/booking/ProfessionalFormScreen'),
    'ProfessionalFormScreen',
  ),
} satisfies Screens;
