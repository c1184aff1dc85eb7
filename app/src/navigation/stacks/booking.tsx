import type { Screens } from '../routes';

export const bookingScreens: Screens = {};
