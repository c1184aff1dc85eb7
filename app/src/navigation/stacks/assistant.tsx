import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

export const assistantScreens = {
  Assistant: onDemand(() => import('@screens/assistant/AssistantScreen'), 'AssistantScreen'),
} satisfies Screens;
