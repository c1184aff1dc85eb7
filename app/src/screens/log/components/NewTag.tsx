import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Row, Stack, TextField } from '@components/ui';
import { dayLog } from '@i18n/mood';
import { space } from '@theme/index';
import type { NewTagField } from '../useNewTag';

interface NewTagProps {
  field: NewTagField;
  onAdd: (stored: string) => void;
}

/** A chip that unfolds into a field. */
export function NewTag({ field, onAdd }: NewTagProps): ReactElement {
  const { typed, error, type } = field;

  async function add(): Promise<void> {
    const stored = await field.create().catch(() => null);
    if (stored !== null) onAdd(stored);
  }

  if (typed === null) return <Chip icon="add" label={dayLog.newTag} onPress={() => type('')} />;
  return (
    <Row style={styles.form}>
      <Stack fill>
        <TextField
          // A name brought back from a draft does not raise the keyboard.
          autoFocus={typed === ''}
          hideLabel
          label={dayLog.newTag}
          placeholder={dayLog.newTag}
          autoCapitalize="none"
          enterKeyHint="done"
          value={typed}
          error={error}
          onChangeText={type}
          onSubmitEditing={add}
        />
      </Stack>
      <Button variant="secondary" label={dayLog.add} onPress={add} />
    </Row>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', alignItems: 'flex-start', paddingTop: space.xs },
});
