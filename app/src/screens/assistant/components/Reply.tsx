import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Badge, Button, Icon, Stack, Tappable, Text } from '@components/ui';
import { assistant } from '@i18n/assistant';
import type { AssistantReply, AssistantTopic } from '@marea/core';
import { showToast } from '@store/overlays';
import { space } from '@theme/index';

function Topic({ topic: { title, summary, source } }: { topic: AssistantTopic }): ReactElement {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text>{summary}</Text>
      <Tappable
        role="link"
        style={styles.source}
        onPress={() => Linking.openURL(source.url).catch(() => showToast(assistant.linkFailed))}
      >
        <Text variant="label" color="brand" style={styles.shrink}>
          {assistant.source(source.name)}
        </Text>
        <Icon name="link" size={14} color="brand" />
      </Tappable>
    </Stack>
  );
}

export function Reply({ reply }: { reply: AssistantReply }): ReactElement {
  const navigation = useNavigation();
  const { red_flag, topics, advice } = reply;
  const specialties = [...new Set(topics.map(topic => topic.specialty))];
  return (
    <Stack gap="sm" style={styles.reply}>
      {red_flag && <Badge tone="danger" icon="emergency" label={assistant.urgent} />}
      {red_flag && <Text variant="strong">{advice}</Text>}
      {topics.map(topic => (
        <Topic key={topic.key} topic={topic} />
      ))}
      {!red_flag && <Text variant={topics.length > 0 ? 'small' : 'body'}>{advice}</Text>}
      {(specialties.length > 0 ? specialties : [undefined]).map(specialty => (
        <Button
          key={specialty ?? 'any'}
          variant="secondary"
          icon="professional"
          label={
            specialty && specialties.length > 1
              ? assistant.seeSpecialist(specialty)
              : assistant.seeProfessional
          }
          onPress={() => navigation.navigate('Directory', { specialty })}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  reply: { paddingVertical: space.xs },
  source: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
});
