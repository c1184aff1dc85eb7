import type { Screens } from '../routes';

export const chatScreens: Screens = {};
