import { type ReactElement, useRef, useState } from 'react';
import { Button, Sheet } from '@components/ui';
import { useAssignRequest } from '@hooks/queries/requests';
import { assigning } from '@i18n/requests';
import type { CareRequest, Professional } from '@marea/core';
import { askToConfirm, showFailure, showToast } from '@store/overlays';
import { ProfessionalChoices } from './ProfessionalChoices';

export function AssignButton({ request }: { request: CareRequest }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const chosen = useRef<Professional>(null);
  const assign = useAssignRequest(request.id);

  // A slip of the thumb would show her words to the wrong person, so it asks first.
  async function confirm(): Promise<void> {
    const professional = chosen.current;
    chosen.current = null;
    if (!professional || !(await askToConfirm(assigning.question(professional.name)))) return;
    await assign
      .mutateAsync(professional.id)
      .then(() => showToast(assigning.done(professional.name)), showFailure);
  }

  return (
    <>
      <Button
        variant={request.assigned_to ? 'secondary' : 'primary'}
        label={request.assigned_to ? assigning.reassign : assigning.assign}
        busy={assign.isPending}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={assigning.choose}
        onClose={() => setChoosing(false)}
        onHidden={confirm}
      >
        <ProfessionalChoices
          request={request}
          onChoose={professional => {
            chosen.current = professional;
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}
