import { type ReactElement, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { composer } from '@i18n/chat';
import { LIMITS } from '@marea/core';
import { useOnline } from '@store/connection';
import { size, space, themedStyles, typography, useColors, useIsDark } from '@theme/index';
import { IconButton, Row, Stack, Text } from './ui';
import { useFieldStyles } from './ui/Field';

interface ComposerProps {
  /** For screen readers, and the placeholder unless there is one. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  /** Gets the trimmed text. Emptying the field is up to the caller. */
  onSend: (text: string) => void;
  /** Lets an empty field be sent, when something else was chosen. */
  allowEmpty?: boolean;
  busy?: boolean;
  error?: string;
}

const { lineHeight } = typography.body;
const MAX_LINES = 5;
const ROUGH_LETTER_WIDTH = 8;
/** The screen's margins, the field's padding and the Send button. */
const BESIDE_TEXT = 2 * space.lg + 2 * space.md + space.sm + size.button;

/** A browser does not grow the field by itself, so it is told roughly how many lines to show. */
function useLinesFor(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const letters = (Math.min(width, size.content) - BESIDE_TEXT) / (ROUGH_LETTER_WIDTH * fontScale);
  const lines = text
    .split('\n', MAX_LINES)
    .reduce((sum, line) => sum + (Math.ceil(line.length / letters) || 1), 0);
  return Math.min(lines, MAX_LINES);
}

/** A text field and Send, for a screen's footer. It never cuts or drops what she typed. */
export function Composer(props: ComposerProps): ReactElement {
  const { label, placeholder = label, value, onChange, onSend, allowEmpty, busy } = props;
  const styles = useStyles();
  const field = useFieldStyles();
  const online = useOnline();
  const [triedOffline, setTriedOffline] = useState(false);
  if (online && triedOffline) setTriedOffline(false);

  const text = value.trim();
  const excess = text.length - LIMITS.messageLength;
  const refusal = excess > 0 ? composer.tooLong(excess) : triedOffline && composer.offline;
  const error = refusal || props.error;

  return (
    <Stack gap="xs">
      <Row style={styles.row}>
        <View style={[field.box, styles.box, excess > 0 && field.invalid]}>
          <TextInput
            multiline
            aria-label={label}
            placeholder={placeholder}
            placeholderTextColor={useColors().quiet}
            keyboardAppearance={useIsDark() ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            numberOfLines={useLinesFor(value)}
            value={value}
            onChangeText={onChange}
            style={[field.value, styles.input]}
          />
        </View>
        <IconButton
          icon="send"
          label={composer.send}
          color="onAccent"
          aria-busy={busy}
          disabled={busy || excess > 0 || (!text && !allowEmpty)}
          onPress={() => (online ? onSend(text) : setTriedOffline(true))}
          style={[styles.send, !online && styles.blocked]}
        />
      </Row>
      {!!error && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  row: { alignItems: 'flex-end' },
  box: { flex: 1 },
  input: { lineHeight, maxHeight: MAX_LINES * lineHeight + 2 * space.md },
  send: { width: size.button, height: size.button, backgroundColor: colors.brand },
  blocked: { backgroundColor: colors.outline },
}));
