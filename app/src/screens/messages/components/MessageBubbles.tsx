import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bubble } from '@components/Bubble';
import { Button, Row, Stack, Text } from '@components/ui';
import { chat } from '@i18n/chat';
import { common } from '@i18n/common';
import { clockTime } from '@i18n/time';
import type { Message } from '@marea/core';
import { useOnline } from '@store/connection';
import { askToConfirm } from '@store/overlays';
import type { Messenger } from '../../../chat/messenger';
import type { Unsent } from '../../../chat/outbox';

interface SentProps {
  message: Message;
  mine: boolean;
  /** Of the other person, for screen readers. */
  name: string;
  /** Above the first message of a day. */
  day?: string;
}

export const SentBubble = memo(function SentBubble(props: SentProps): ReactElement {
  const { message, mine, name, day } = props;
  return (
    <Stack gap="sm">
      {!!day && (
        <Text variant="label" color="quiet" centred>
          {day}
        </Text>
      )}
      <Bubble mine={mine} role="group" aria-label={mine ? chat.you : name}>
        <Text selectable>{message.body}</Text>
        <Row style={styles.end}>
          <Text variant="caption" color="quiet">
            {clockTime(message.sent_at)}
          </Text>
          {mine && (
            <Text variant="caption" color="quiet">
              {chat.states.sent}
            </Text>
          )}
        </Row>
      </Bubble>
    </Stack>
  );
});

interface UnsentProps {
  message: Unsent;
  messenger: Messenger;
}

export function UnsentBubble({ message, messenger }: UnsentProps): ReactElement {
  const online = useOnline();
  const failed = message.state === 'failed';
  const remove = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: chat.deleteTitle,
      body: chat.deleteBody,
      confirmLabel: common.delete,
      destructive: true,
    });
    if (confirmed) messenger.forget(message.tempId);
  };
  return (
    <Stack gap="xs">
      <Bubble mine role="group" aria-label={chat.you}>
        <Text selectable>{message.body}</Text>
        {!failed && (
          <Text variant="caption" color="quiet" style={styles.end}>
            {chat.states.sending}
          </Text>
        )}
      </Bubble>
      {failed && (
        <>
          <Text role="alert" variant="small" color="danger" style={styles.failure}>
            {message.reason ? `${chat.states.failed}. ${message.reason}` : chat.states.failed}
          </Text>
          <Row wrap style={styles.end}>
            <Button variant="plainDanger" label={common.delete} onPress={remove} />
            <Button
              variant="secondary"
              icon="retry"
              label={chat.retry}
              disabled={!online}
              onPress={() => messenger.retry(message)}
            />
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  end: { alignSelf: 'flex-end' },
  failure: { textAlign: 'right' },
});
