import { lazy } from 'react';
import type { Screens } from '../routes';

export const requestsScreens: Screens = {
  Nutrition: lazy(async () => ({
    default: (await import('@screens/requests/SupportScreen')).NutritionScreen,
  })),
  PsychologicalSupport: lazy(async () => ({
    default: (await import('@screens/requests/SupportScreen')).PsychologicalSupportScreen,
  })),
};
