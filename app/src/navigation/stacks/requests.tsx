import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

export const requestsScreens = {
  Nutrition: onDemand(() => import('@screens/requests/SupportScreen'), 'NutritionScreen'),
  PsychologicalSupport: onDemand(
    () => import('@screens/requests/SupportScreen'),
    'PsychologicalSupportScreen',
  ),
} satisfies Screens;
