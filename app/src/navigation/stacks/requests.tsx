import type { Screens } from '../routes';

export const requestsScreens: Screens = {};
