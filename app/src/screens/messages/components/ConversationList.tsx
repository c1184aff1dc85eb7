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

interface RowProps {
  conversation: Conversation;
  accountId: string;
  failed: boolean;
}

function ConversationRow({ conversation, accountId, failed }: RowProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, member_id, last_message: last } = conversation;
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
  const failed = useUnsent(messenger).filter(each => each.state === 'failed');
  return (
    <PagedList
      pages={useConversations(side)}
      empty={empty}
      renderItem={conversation => (
        <ConversationRow
          conversation={conversation}
          accountId={messenger.accountId}
          failed={failed.some(each => each.conversationId === conversation.id)}
        />
      )}
    />
  );
}
