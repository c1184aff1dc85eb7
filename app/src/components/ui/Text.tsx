import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, themedStyles, typography } from '@theme/index';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const ink = useInk();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], ink[color], centred && styles.centred, style]}
      {...rest}
    />
  );
}

/** For text in a row. Without the width, one long word makes a browser push its neighbours out. */
export const shrinkable = { flexShrink: 1, minWidth: 0 } as const;

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' } });

const useInk = themedStyles(
  ({ mood, moodWash, ...named }) =>
    Object.fromEntries(Object.entries(named).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      { color: string }
    >,
);
