import { Button, Notice } from '@components/ui';
import { useAccount } from '@hooks/queries/account';
import { address } from '@i18n/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

/** Shows only while the account has no address, when this sign-in is her last way in. */
export function MissingAddressNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useAccount().data?.email !== null) return null;
  return (
    <Notice tone="danger" message={address.missingBody}>
      <Button label={address.add} onPress={() => navigation.navigate('Address')} />
    </Notice>
  );
}
