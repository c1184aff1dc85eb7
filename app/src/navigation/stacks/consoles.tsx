import { lazy } from 'react';
import type { Role } from '@marea/core';
import type { Screens } from '../routes';

/** A console's route exists only for its role. */
export const consoleScreens: Record<Role, Screens> = {
  member: {},
  professional: {
    ProfessionalConsole: lazy(() => import('@screens/console/ProfessionalConsoleScreen')),
  },
  admin: { AdminConsole: lazy(() => import('@screens/console/AdminConsoleScreen')) },
};
