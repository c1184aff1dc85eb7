import { FormFailure, showOnForm } from '@components/FormFailure';
import { Button, Divider, FormTextField, Text } from '@components/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { link } from '@i18n/account';
import { loginSchema } from '@marea/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { LinkFlow } from '../useLinkFlow';
import { currentPasswordInput } from './fields';

const proofSchema = loginSchema.pick({ password: true });

/** A link alone does not open an unconfirmed account: the address may have been mistyped. */
export function LinkProof({ token, flow }: { token: string; flow: LinkFlow }): ReactElement {
  const form = useForm({ resolver: zodResolver(proofSchema), defaultValues: { password: '' } });
  const submit = form.handleSubmit(({ password }) =>
    flow
      .open({ token, password })
      .catch(error => showOnForm(form, error, { wrong_password: 'password' })),
  );
  return (
    <>
      <Text>{link.proof}</Text>
      <FormTextField
        {...currentPasswordInput}
        control={form.control}
        name="password"
        label={link.proofPassword}
        onSubmitEditing={() => submit()}
      />
      <FormFailure errors={form.formState.errors} />
      <Button label={link.confirm} busy={form.formState.isSubmitting} onPress={() => submit()} />
      <Divider />
      <Text variant="small" color="quiet">
        {link.noProof}
      </Text>
      <Button
        variant="secondary"
        label={link.startAnew}
        onPress={() => flow.goTo({ name: 'anew', token })}
      />
    </>
  );
}
