import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space, useColors } from '@theme/index';

interface StackProps extends ViewProps {
  gap?: Space | 0;
  /** Takes the free room of its parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[gap !== 0 && gaps[gap], fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

// Made once: a style written in place is converted again for every view that is drawn.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1 },
});
