import type { ReactElement } from 'react';
import { EmptyState } from '@components/ui';
import { chat } from '@i18n/chat';
import { ConversationList } from './components/ConversationList';

export function InboxPanel(): ReactElement {
  return (
    <ConversationList
      side="professional"
      empty={<EmptyState icon="message" title={chat.emptyTitle} body={chat.emptyInbox} />}
    />
  );
}
