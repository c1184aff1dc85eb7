import { type ReactElement, useState } from 'react';
import { common } from '@i18n/common';
import { useOverlays } from '@store/overlays';
import { Button, Sheet, Stack, Text } from './ui';

export function ConfirmSheet(): ReactElement | null {
  const question = useOverlays(state => state.question);
  const [confirmed, setConfirmed] = useState<boolean | null>(null);
  // A change of account can take the question away while the sheet is closing.
  if (!question && confirmed !== null) setConfirmed(null);
  if (!question) return null;

  const finish = (): void => {
    useOverlays.setState({ question: null });
    setConfirmed(null);
    question.answer(confirmed === true);
  };
  return (
    <Sheet
      visible={confirmed === null}
      title={question.title}
      onClose={() => setConfirmed(false)}
      onHidden={finish}
    >
      <Text>{question.body}</Text>
      <Stack gap="sm">
        <Button
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => setConfirmed(true)}
        />
        <Button
          variant="secondary"
          label={question.cancelLabel ?? common.cancel}
          onPress={() => setConfirmed(false)}
        />
      </Stack>
    </Sheet>
  );
}
