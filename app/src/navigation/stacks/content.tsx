import type { Screens } from '../routes';

export const contentScreens: Screens = {};
