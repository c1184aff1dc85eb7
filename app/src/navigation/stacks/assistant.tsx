import { lazy } from 'react';
import type { Screens } from '../routes';

export const assistantScreens: Screens = {
  Assistant: lazy(async () => ({
    default: (await import('@screens/assistant/AssistantScreen')).AssistantScreen,
  })),
};
