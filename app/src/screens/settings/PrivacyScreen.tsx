import { Card, Screen } from '@components/ui';
import { privacy } from '@i18n/account';
import type { ReactElement } from 'react';
import { PrivacyNotes } from './components/PrivacyNotes';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={privacy.title}>
      <Card>
        <PrivacyNotes />
      </Card>
    </Screen>
  );
}
