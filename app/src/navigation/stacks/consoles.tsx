import type { Role } from '@marea/core';
import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

const ProfessionalConsole = onDemand(
  () => import('@screens/console/ProfessionalConsoleScreen'),
  'default',
);
const AdminConsole = onDemand(() => import('@screens/console/AdminConsoleScreen'), 'default');

/** A console's route exists only for its role. An admin may be a professional as well. */
export const consoleScreens: Record<Role, Screens> = {
  member: {},
  professional: { ProfessionalConsole },
  admin: { AdminConsole, ProfessionalConsole },
};
