import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { QueryView } from '@components/QueryView';
import { listContent, Notice } from '@components/ui';
import { useOwnProfessional } from '@hooks/queries/booking';
import { application as text } from '@i18n/booking';
import { ProfileForm } from './components/ProfileForm';

export function ProfilePanel(): ReactElement {
  const query = useOwnProfessional();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
    >
      <QueryView query={query}>
        {own => (
          <>
            {own?.approved ? (
              <Notice tone="success" icon="success" message={text.approved} />
            ) : (
              <Notice message={own ? text.waiting : text.intro} />
            )}
            <ProfileForm saved={own} />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
