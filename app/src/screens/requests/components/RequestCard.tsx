import type { ReactElement, ReactNode } from 'react';
import { Badge, Card, Row, Stack, Text, type Tone } from '@components/ui';
import { requestCard, requestStatusNames } from '@i18n/requests';
import { dayAndTime } from '@i18n/time';
import type { CareRequest, CareRequestStatus } from '@marea/core';

const TONES: Record<CareRequestStatus, Tone> = {
  submitted: 'premenstrual',
  assigned: 'fertile',
  in_progress: 'success',
  closed: 'brand',
};

interface RequestCardProps {
  request: CareRequest;
  title?: string;
  children?: ReactNode;
}

export function RequestCard({ request, title, children }: RequestCardProps): ReactElement {
  const { status, concern, created_at, contact_pref } = request;
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap>
          <Badge label={requestStatusNames[status]} tone={TONES[status]} />
          <Text variant="small" color="quiet">
            {requestCard.sent(dayAndTime(created_at), contact_pref)}
          </Text>
        </Row>
        {!!title && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
      </Stack>
      <Text selectable>{concern}</Text>
      {children}
    </Card>
  );
}
