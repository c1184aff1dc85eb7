import { type ReactElement, useState } from 'react';
import { SegmentedList } from '@components/SegmentedList';
import { Text } from '@components/ui';
import { useAllRequests } from '@hooks/queries/requests';
import { assigning, kindNames } from '@i18n/requests';
import { type CareRequestStage, nextCareRequestStatus } from '@marea/core';
import { AssignButton } from './components/AssignButton';
import { RequestCard } from './components/RequestCard';

export function AssignPanel(): ReactElement {
  const [stage, setStage] = useState<CareRequestStage>('waiting');
  return (
    <SegmentedList
      text={assigning}
      segment={stage}
      onSegment={setStage}
      pages={useAllRequests(stage)}
      emptyIcon="request"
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
    />
  );
}
