import { FormFailure, showOnForm } from '@components/FormFailure';
import { Button, Card, FormTextField, Screen } from '@components/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useDiary, useProfile } from '@hooks/diary';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { fields, onboarding, settings } from '@i18n/account';
import { common } from '@i18n/common';
import { showToast } from '@store/overlays';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { nameSchema } from './nameSchema';

const schema = z.object({ display_name: nameSchema });

export function NameScreen(): ReactElement {
  const diary = useDiary();
  const { display_name } = useProfile();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { display_name } });
  const { errors, isDirty, isSubmitting } = form.formState;
  const close = useDiscardGuard(isDirty);
  const submit = form.handleSubmit(changes =>
    diary.saveProfile(changes).then(
      () => {
        showToast(settings.nameSaved);
        close();
      },
      error => showOnForm(form, error),
    ),
  );
  return (
    <Screen title={settings.name}>
      <Card>
        <FormTextField
          control={form.control}
          name="display_name"
          label={fields.name}
          hint={onboarding.nameHint}
          autoCapitalize="words"
          onSubmitEditing={() => submit()}
        />
        <FormFailure errors={errors} />
        <Button label={common.save} busy={isSubmitting} onPress={() => submit()} />
      </Card>
    </Screen>
  );
}
