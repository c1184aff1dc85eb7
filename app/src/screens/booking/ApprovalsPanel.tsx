import { type ReactElement, useState } from 'react';
import type { Applicant } from '@marea/core';
import { saveApproval } from '@api/services/booking';
import { SegmentedList } from '@components/SegmentedList';
import { Button, Notice } from '@components/ui';
import { useApplicants, useBookingChange } from '@hooks/queries/booking';
import { approvals as text } from '@i18n/booking';
import { askToConfirm, showFailure, showToast } from '@store/overlays';
import { Fact, ProfessionalCard } from './components/ProfessionalCard';

function ApplicantCard({ applicant }: { applicant: Applicant }): ReactElement {
  const { id, name, kind, approved, approved_name, email, email_confirmed } = applicant;
  const change = useBookingChange(saveApproval);

  async function decide(): Promise<void> {
    if (approved && !(await askToConfirm(text.ask))) return;
    await change
      .mutateAsync({ id, name, kind, approved: !approved })
      .then(() => showToast(text.done(name, !approved)), showFailure);
  }

  return (
    <ProfessionalCard professional={applicant}>
      <Fact icon="email" text={text.email(email, email_confirmed)} />
      {!approved && !!approved_name && <Notice message={text.formerly(approved_name)} />}
      <Button
        variant={approved ? 'plainDanger' : 'primary'}
        label={approved ? text.withdraw : text.approve}
        busy={change.isPending}
        onPress={decide}
      />
    </ProfessionalCard>
  );
}

export function ApprovalsPanel(): ReactElement {
  const [shown, setShown] = useState<'waiting' | 'approved'>('waiting');
  return (
    <SegmentedList
      text={text}
      segment={shown}
      onSegment={setShown}
      pages={useApplicants(shown === 'approved')}
      emptyIcon="professional"
      renderItem={applicant => <ApplicantCard applicant={applicant} />}
    />
  );
}
