import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '@components/ui';
import { chat } from '@i18n/chat';
import { ConversationList } from './components/ConversationList';

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={chat.title} scroll={false} offlineMessage={chat.offline}>
      <ConversationList
        side="member"
        empty={
          <EmptyState icon="message" title={chat.emptyTitle} body={chat.emptyBody}>
            <Button
              variant="secondary"
              label={chat.findProfessional}
              onPress={() => navigation.navigate('Directory')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
