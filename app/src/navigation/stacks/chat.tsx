import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    /** A professional's thread with a member who has booked them or was assigned to them. */
    MemberConversation: { memberId: string };
  }
}

const Conversation = lazy(async () => ({
  default: (await import('@screens/messages/ConversationScreen')).ConversationScreen,
}));

export const chatScreens: Screens = {
  Messages: lazy(async () => ({
    default: (await import('@screens/messages/MessagesScreen')).MessagesScreen,
  })),
  Conversation,
  MemberConversation: Conversation,
};
