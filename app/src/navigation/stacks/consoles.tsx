import type { Role } from '@marea/core';
import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

/** A console's route exists only for its role. */
export const consoleScreens: Record<Role, Screens> = {
  member: {},
  professional: {
    ProfessionalConsole: onDemand(
      () => import('@screens/console/ProfessionalConsoleScreen'),
      'default',
    ),
  },
  admin: { AdminConsole: onDemand(() => import('@screens/console/AdminConsoleScreen'), 'default') },
};
