import { type ReactElement, useState } from 'react';
import { PagedList } from '@components/PagedList';
import { EmptyState, Segments, Text } from '@components/ui';
import { useAllRequests } from '@hooks/queries/requests';
import { assigning, kindNames } from '@i18n/requests';
import { type CareRequestStage, nextCareRequestStatus } from '@marea/core';
import { AssignButton } from './components/AssignButton';
import { RequestCard } from './components/RequestCard';
import { optionsOf } from './options';

export function AssignPanel(): ReactElement {
  const [stage, setStage] = useState<CareRequestStage>('waiting');
  return (
    <PagedList
      pages={useAllRequests(stage)}
      header={
        <Segments
          label={assigning.filter}
          options={optionsOf(assigning.stages)}
          value={stage}
          onChange={setStage}
        />
      }
      renderItem={request => (
        <RequestCard request={request} title={kindNames[request.kind]}>
          {!!request.professional_name && (
            <Text variant="small" color="quiet">
              {assigning.holder(request.professional_name)}
            </Text>
          )}
          {nextCareRequestStatus(request.status, 'admin') && <AssignButton request={request} />}
        </RequestCard>
      )}
      empty={<EmptyState icon="request" {...assigning.empty[stage]} />}
    />
  );
}
