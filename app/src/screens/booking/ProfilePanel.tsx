import type { ReactElement } from 'react';
import { QueryView } from '@components/QueryView';
import { FormScroll, listContent, Notice } from '@components/ui';
import { useOwnProfessional } from '@hooks/queries/booking';
import { application as text } from '@i18n/booking';
import { ProfileForm } from './components/ProfileForm';

export function ProfilePanel(): ReactElement {
  const query = useOwnProfessional();
  return (
    <FormScroll contentContainerStyle={listContent}>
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
    </FormScroll>
  );
}
