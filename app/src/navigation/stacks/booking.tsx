import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Professional: { id: string };
  }
}

export const bookingScreens: Screens = {
  Directory: lazy(async () => ({
    default: (await import('@screens/booking/DirectoryScreen')).DirectoryScreen,
  })),
  Professional: lazy(async () => ({
    default: (await import('@screens/booking/ProfessionalScreen')).ProfessionalScreen,
  })),
  Appointments: lazy(async () => ({
    default: (await import('@screens/booking/AppointmentsScreen')).AppointmentsScreen,
  })),
  ProfessionalForm: lazy(async () => ({
    default: (await import('@screens/booking/ProfessionalFormScreen')).ProfessionalFormScreen,
  })),
};
