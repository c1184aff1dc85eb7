import type { Screens } from '../routes';

// Add routes with: declare module '../routes' { interface Routes { Name: { id: string } } }

export const accountScreens: Screens = {};
