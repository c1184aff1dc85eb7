import { Stack, Text } from '@components/ui';
import { privacy } from '@i18n/account';
import type { ReactElement } from 'react';

export function PrivacyNotes(): ReactElement {
  return (
    <Stack gap="lg">
      {privacy.sections.map(({ title, body }) => (
        <Stack key={title} gap="xs">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text color="quiet">{body}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
