import { resendConfirmation } from '@api/services/account';
import { Button, Notice } from '@components/ui';
import { address } from '@i18n/account';
import type { Account } from '@marea/core';
import { showFailure, showToast } from '@store/overlays';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

export function AddressStatus({ account }: { account: Account }): ReactElement {
  const { email, email_confirmed, pending_email } = account;
  const resend = useMutation({
    mutationFn: resendConfirmation,
    onSuccess: () => showToast(address.sent(pending_email ?? email)),
    onError: showFailure,
  });
  if (!email) return <Notice tone="danger" message={address.missingBody} />;
  if (email_confirmed && !pending_email) {
    return <Notice tone="success" icon="success" message={address.confirmedBody(email)} />;
  }
  return (
    <>
      <Notice
        tone="premenstrual"
        icon="email"
        message={
          pending_email ? address.pendingBody(pending_email) : address.unconfirmedBody(email)
        }
      />
      <Button
        variant="secondary"
        label={address.resend}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
