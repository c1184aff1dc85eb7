import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ShowMore } from '@components/ShowMore';
import { Button, ErrorState, Row, Section, Text } from '@components/ui';
import { useOwnRequests } from '@hooks/queries/requests';
import { ownRequests, requestCard } from '@i18n/requests';
import type { CareRequestKind, ListedCareRequest } from '@marea/core';
import { useOnline } from '@store/connection';
import { RequestCard } from './RequestCard';

function OwnRequest({ request }: { request: ListedCareRequest }): ReactElement {
  const navigation = useNavigation();
  const { status, assigned_to: professionalId, contact_pref } = request;
  return (
    <RequestCard request={request}>
      <Text variant="small" color="quiet">
        {ownRequests.progress[status](request.professional_name ?? requestCard.someone)}
      </Text>
      {!!professionalId && status !== 'closed' && (
        <Row wrap>
          <Button
            fill
            variant={contact_pref === 'message' ? 'primary' : 'secondary'}
            icon="message"
            label={ownRequests.message}
            onPress={() => navigation.navigate('Conversation', { professionalId })}
          />
          <Button
            fill
            variant={contact_pref === 'appointment' ? 'primary' : 'secondary'}
            icon="appointment"
            label={ownRequests.book}
            onPress={() => navigation.navigate('Professional', { id: professionalId })}
          />
        </Row>
      )}
    </RequestCard>
  );
}

/** Takes no room until she has a request, so the form below it is the empty state. */
export function OwnRequests({ kind }: { kind: CareRequestKind }): ReactElement | null {
  const pages = useOwnRequests(kind);
  const { items = [], error, refetch } = pages;
  const failed = useOnline() && !!error;
  if (items.length === 0 && !failed) return null;
  return (
    <Section title={ownRequests.title}>
      {failed && <ErrorState error={error} onRetry={refetch} />}
      {items.map(request => (
        <OwnRequest key={request.id} request={request} />
      ))}
      <ShowMore pages={pages} />
    </Section>
  );
}
