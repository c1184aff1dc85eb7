import type { ReactElement } from 'react';
import { Screen } from '@components/ui';
import { application } from '@i18n/booking';
import { errorText } from '@i18n/errors';
import { ProfilePanel } from './ProfilePanel';

export function ProfessionalFormScreen(): ReactElement {
  return (
    <Screen title={application.title} scroll={false} offlineMessage={errorText.unreachable}>
      <ProfilePanel />
    </Screen>
  );
}
