import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type DayLog, findTag, showTag, tagForName, tagNameSchema } from '@marea/core';
import { messageOf } from '@api/errors';
import { Button, Chip, Row, Stack, TextField } from '@components/ui';
import { useDiary } from '@hooks/diary';
import { useTagCatalogue } from '@hooks/tags';
import { dayLog } from '@i18n/mood';
import { space } from '@theme/index';

interface NewTagProps {
  days: readonly DayLog[];
  onAdd: (stored: string) => void;
}

/** A chip that unfolds into a field. A name that is already a tag, even a hidden one, picks that tag. */
export function NewTag({ days, onAdd }: NewTagProps): ReactElement {
  const diary = useDiary();
  const catalogue = useTagCatalogue();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function add(): Promise<void> {
    const name = tagNameSchema.safeParse(typed);
    if (!name.success) return setError(name.error.issues[0]?.message);
    const existing = findTag(catalogue, name.data, days);
    const { stored } = tagForName(catalogue, name.data, days);
    try {
      // A new tag gets a record of its own, so it stays on offer however long it goes unused.
      await diary.saveTags(
        existing ? showTag(catalogue, existing) : [{ tag: stored, name: name.data }],
      );
      onAdd(stored);
      setTyped(null);
    } catch (cause) {
      setError(messageOf(cause));
    }
  }

  if (typed === null) return <Chip icon="add" label={dayLog.newTag} onPress={() => setTyped('')} />;
  return (
    <Row style={styles.form}>
      <Stack fill>
        <TextField
          autoFocus
          hideLabel
          label={dayLog.newTag}
          placeholder={dayLog.newTag}
          autoCapitalize="none"
          enterKeyHint="done"
          value={typed}
          error={error}
          onChangeText={text => {
            setTyped(text);
            setError(undefined);
          }}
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
