import { FormFailure, showOnForm } from '@components/FormFailure';
import { Button, Card, FormTextField, Screen } from '@components/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useDiary, useProfile } from '@hooks/diary';
import { fields, onboarding, settings } from '@i18n/account';
import { common } from '@i18n/common';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '@store/overlays';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { nameSchema } from './nameSchema';

const schema = z.object({ display_name: nameSchema });

export function NameScreen(): ReactElement {
  const navigation = useNavigation();
  const diary = useDiary();
  const { display_name } = useProfile();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { display_name } });
  const submit = form.handleSubmit(changes =>
    diary.saveProfile(changes).then(
      () => {
        showToast(settings.nameSaved);
        navigation.goBack();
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
        <FormFailure errors={form.formState.errors} />
        <Button label={common.save} busy={form.formState.isSubmitting} onPress={() => submit()} />
      </Card>
    </Screen>
  );
}
