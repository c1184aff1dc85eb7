import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { dayFieldsSchema } from '@marea/core';
import { Card, TextField } from '@components/ui';
import { dayLog } from '@i18n/mood';

interface NoteCardProps {
  note: string;
  onChange: (note: string) => void;
  /** Scrolls the note into view. */
  reveal: () => void;
}

/** The field has no `maxLength`, which would silently cut off a long paste. */
export function NoteCard({ note, onChange, reveal }: NoteCardProps): ReactElement {
  const input = useRef<TextInput>(null);
  const revealIfFocused = (): void => {
    if (input.current?.isFocused()) reveal();
  };
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', revealIfFocused);
    return () => shown.remove();
  });
  return (
    <Card title={dayLog.note} onLayout={revealIfFocused}>
      <TextField
        ref={input}
        multiline
        hideLabel
        label={dayLog.note}
        placeholder={dayLog.notePlaceholder}
        value={note}
        error={dayFieldsSchema.shape.note.safeParse(note).error?.issues[0]?.message}
        onChangeText={onChange}
        onFocus={reveal}
      />
    </Card>
  );
}
