import { lazy } from 'react';
import type { Role } from '@marea/core';
import type { Screens } from '../routes';

const ProfessionalConsole = lazy(() => import('@screens/console/ProfessionalConsoleScreen'));

/** A console's route exists only for its role. An admin may be a professional as well. */
export const consoleScreens: Record<Role, Screens> = {
  member: {},
  professional: { ProfessionalConsole },
  admin: {
    AdminConsole: lazy(() => import('@screens/console/AdminConsoleScreen')),
    ProfessionalConsole,
  },
};
