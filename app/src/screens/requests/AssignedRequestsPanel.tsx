import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { PagedList } from '@components/PagedList';
import { Button, EmptyState, Row, Segments } from '@components/ui';
import { useAssignedRequests, useMoveRequest } from '@hooks/queries/requests';
import { assignedRequests as text, kindNames } from '@i18n/requests';
import { type AssignedCareRequest, nextCareRequestStatus } from '@marea/core';
import { askToConfirm, showFailure, showToast } from '@store/overlays';
import { RequestCard } from './components/RequestCard';
import { optionsOf } from './options';

function AssignedRequest({ request }: { request: AssignedCareRequest }): ReactElement {
  const navigation = useNavigation();
  const move = useMoveRequest(request.id);
  const next = nextCareRequestStatus(request.status, 'professional');
  const closing = next === 'closed';

  async function advance(): Promise<void> {
    if (!next || (closing && !(await askToConfirm(text.closeQuestion)))) return;
    await move
      .mutateAsync(next)
      .then(() => showToast(closing ? text.closed : text.accepted), showFailure);
  }

  return (
    <RequestCard
      request={request}
      title={`${request.member_name ?? text.unnamed} · ${kindNames[request.kind]}`}
    >
      {next && (
        <Row wrap>
          <Button
            fill
            variant="secondary"
            icon="message"
            label={text.message}
            onPress={() =>
              navigation.navigate('MemberConversation', { memberId: request.member_id })
            }
          />
          <Button
            fill
            variant={closing ? 'secondary' : 'primary'}
            label={closing ? text.close : text.accept}
            busy={move.isPending}
            onPress={advance}
          />
        </Row>
      )}
    </RequestCard>
  );
}

export function AssignedRequestsPanel(): ReactElement {
  const [stage, setStage] = useState<keyof typeof text.stages>('active');
  return (
    <PagedList
      pages={useAssignedRequests(stage)}
      header={
        <Segments
          label={text.filter}
          options={optionsOf(text.stages)}
          value={stage}
          onChange={setStage}
        />
      }
      renderItem={request => <AssignedRequest request={request} />}
      empty={<EmptyState icon="request" {...text.empty[stage]} />}
    />
  );
}
