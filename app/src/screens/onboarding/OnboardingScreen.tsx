import { Button, Stack, Text } from '@components/ui';
import { useAccount } from '@hooks/queries/account';
import { leaving, link, onboarding } from '@i18n/account';
import { HeroPage } from '@screens/auth/components/HeroPage';
import { useSignOut } from '@screens/settings/useSignOut';
import type { ReactElement } from 'react';
import { OnboardingForm } from './components/OnboardingForm';

export function OnboardingScreen(): ReactElement {
  const email = useAccount().data?.email;
  const signOut = useSignOut();
  const hero = (
    <>
      <Text role="heading" variant="display" color="onHeader">
        {onboarding.title}
      </Text>
      <Text color="onHeader" centred>
        {onboarding.intro}
      </Text>
    </>
  );
  const below = (
    <Stack gap={0}>
      {!!email && (
        <Text variant="small" color="quiet" centred>
          {link.signedIn(email)}
        </Text>
      )}
      <Button
        variant="plain"
        label={leaving.signOut}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Stack>
  );
  return (
    <HeroPage hero={hero} below={below}>
      <OnboardingForm />
    </HeroPage>
  );
}
