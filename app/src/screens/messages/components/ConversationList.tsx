import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PagedList } from '@components/PagedList';
import { Badge, Card, IconDisc, Row, Stack, Tappable, Text } from '@components/ui';
import {
  rememberConversation,
  useConversations,
  useMessenger,
  useUnsent,
} from '@hooks/queries/chat';
import { chat } from '@i18n/chat';
import { dayAndTime } from '@i18n/time';
import type { Conversation, ConversationSide } from '@marea/core';
import type { Unsent } from '../../../chat/outbox';

interface RowProps {
  conversation: Conversation;
  accountId: string;
  unsent: Unsent[];
}

function ConversationRow({ conversation, accountId, unsent }: RowProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, member_id, last_message: last } = conversation;
  const failed = unsent.some(each => each.state === 'failed');
  const open = (): void => {
    rememberConversation(conversation);
    navigation.navigate('Conversation', { conversationId: id });
  };
  return (
    <Tappable onPress={open}>
      <Card>
        <Row gap="md">
          <IconDisc icon={member_id === accountId ? 'professional' : 'person'} />
          <Stack fill gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {name || chat.unnamed}
            </Text>
            {last && (
              <>
                <Text variant="small" numberOfLines={2}>
                  {last.sender_id === accountId ? chat.preview(last.body) : last.body}
                </Text>
                <Text variant="caption" color="quiet">
                  {dayAndTime(last.sent_at)}
                </Text>
              </>
            )}
            {!last && unsent[0] && (
              <Text variant="small" numberOfLines={2}>
                {chat.preview(unsent[0].body)}
              </Text>
            )}
            {failed && <Badge tone="danger" icon="warning" label={chat.states.failed} />}
          </Stack>
        </Row>
      </Card>
    </Tappable>
  );
}

interface ListProps {
  side: ConversationSide;
  empty: ReactElement;
}

export function ConversationList({ side, empty }: ListProps): ReactElement {
  const messenger = useMessenger();
  const unsent = useUnsent(messenger);
  return (
    <PagedList
      pages={useConversations(side, unsent)}
      empty={empty}
      renderItem={conversation => (
        <ConversationRow
          conversation={conversation}
          accountId={messenger.accountId}
          unsent={unsent.filter(each => each.conversationId === conversation.id)}
        />
      )}
    />
  );
}
