import type { ReactElement } from 'react';
import { Button, RowGroup, Screen, Section } from '@components/ui';
import { care } from '@i18n/care';
import { emergency } from '@i18n/common';
import { showEmergency } from '@store/overlays';
import { useSession } from '@store/session';
import { DestinationRow } from './DestinationRow';

export function CareScreen(): ReactElement {
  const role = useSession(session => session.account?.role);
  return (
    <Screen
      title={care.title}
      offlineMessage={care.offline}
      action={
        <Button
          variant="plainDanger"
          icon="emergency"
          label={emergency.link}
          onPress={showEmergency}
        />
      }
    >
      {(role === 'professional' || role === 'admin') && (
        <Section title={care.work}>
          <RowGroup>
            <DestinationRow to={role === 'admin' ? 'AdminConsole' : 'ProfessionalConsole'} />
          </RowGroup>
        </Section>
      )}
      <Section title={care.help}>
        <RowGroup>
          <DestinationRow to="Assistant" />
          <DestinationRow to="Directory" />
          <DestinationRow to="Appointments" />
          <DestinationRow to="Messages" />
        </RowGroup>
      </Section>
      <Section title={care.learn}>
        <RowGroup>
          <DestinationRow to="Library" />
          <DestinationRow to="Reels" />
          <DestinationRow to="Nutrition" />
          <DestinationRow to="PsychologicalSupport" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
