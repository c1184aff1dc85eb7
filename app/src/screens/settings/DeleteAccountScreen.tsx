import { deleteAccount } from '@api/services/account';
import { Button, Card, ErrorState, Icon, Row, Screen, Stack, Text } from '@components/ui';
import { deletion, settings } from '@i18n/account';
import { useNavigation } from '@react-navigation/native';
import { askToConfirm } from '@store/overlays';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const request = useMutation({ mutationFn: deleteAccount });

  async function ask(): Promise<void> {
    const confirmed = await askToConfirm({
      title: deletion.question,
      body: deletion.body,
      confirmLabel: deletion.confirm,
      destructive: true,
    });
    if (confirmed) request.mutate();
  }

  return (
    <Screen title={deletion.title} offlineMessage={settings.needsConnection}>
      <Card>
        {deletion.effects.map(effect => (
          <Row key={effect} gap="md">
            <Icon name="warning" color="danger" />
            <Stack fill>
              <Text>{effect}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
      {request.error && <ErrorState error={request.error} />}
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="export"
          label={deletion.exportFirst}
          onPress={() => navigation.navigate('Export')}
        />
        <Button variant="danger" label={deletion.start} busy={request.isPending} onPress={ask} />
      </Stack>
    </Screen>
  );
}
