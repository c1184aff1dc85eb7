import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

export const assistantScreens: Screens = {
  Assistant: onDemand(() => import('@screens/assistant/AssistantScreen'), 'AssistantScreen'),
};
