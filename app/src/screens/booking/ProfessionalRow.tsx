import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@components/ui';
import { useHasApplied } from '@hooks/queries/booking';
import { application as text } from '@i18n/booking';

/** The row in Settings. It goes in a `RowGroup`. */
export function ProfessionalRow(): ReactElement {
  const navigation = useNavigation();
  const applied = useHasApplied();
  return (
    <ListRow
      icon="professional"
      title={applied ? text.title : text.apply}
      detail={applied ? undefined : text.applyDetail}
      onPress={() => navigation.navigate('ProfessionalForm')}
    />
  );
}
