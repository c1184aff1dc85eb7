import { onDemand } from '../onDemand';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    /** A professional's thread with a member who has booked them or was assigned to them. */
    MemberConversation: { memberId: string };
  }
}

const Conversation = onDemand(
  () => import('@screens/messages/ConversationScreen'),
  'ConversationScreen',
);

export const chatScreens = {
  Messages: onDemand(() => import('@screens/messages/MessagesScreen'), 'MessagesScreen'),
  Conversation,
  MemberConversation: Conversation,
} satisfies Screens;
