import type { Screens } from '../routes';

export const assistantScreens: Screens = {};
