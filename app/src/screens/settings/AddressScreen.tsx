import { changeEmail } from '@api/services/account';
import { FormFailure, showOnForm } from '@components/FormFailure';
import { Button, Card, FormTextField, Screen } from '@components/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useAccountChange } from '@hooks/queries/account';
import { address, fields, settings } from '@i18n/account';
import { type Account, changeEmailSchema } from '@marea/core';
import { currentPasswordInput, emailInput } from '@screens/auth/components/fields';
import { showToast } from '@store/overlays';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AddressStatus } from './components/AddressStatus';
import { WithAccount } from './components/WithAccount';

function AddressForm({ account }: { account: Account }): ReactElement {
  const needsPassword = account.email_confirmed && account.needs_current_password;
  const change = useAccountChange(changeEmail);
  const form = useForm({
    resolver: zodResolver(changeEmailSchema),
    defaultValues: { email: '' },
    shouldUnregister: true,
  });
  const submit = form.handleSubmit(input =>
    change.mutate(input, {
      onSuccess: () => {
        form.reset();
        showToast(address.sent(input.email));
      },
      onError: error =>
        showOnForm(form, error, { email_taken: 'email', wrong_password: 'current_password' }),
    }),
  );
  return (
    <Card>
      <FormTextField
        {...emailInput}
        control={form.control}
        name="email"
        label={address.newAddress}
      />
      {needsPassword && (
        <FormTextField
          {...currentPasswordInput}
          control={form.control}
          name="current_password"
          label={fields.currentPassword}
        />
      )}
      <FormFailure errors={form.formState.errors} />
      <Button label={address.save} busy={change.isPending} onPress={() => submit()} />
    </Card>
  );
}

export function AddressScreen(): ReactElement {
  return (
    <Screen title={address.title} offlineMessage={settings.needsConnection}>
      <WithAccount>
        {account => (
          <>
            <AddressStatus account={account} />
            <AddressForm account={account} />
          </>
        )}
      </WithAccount>
    </Screen>
  );
}
