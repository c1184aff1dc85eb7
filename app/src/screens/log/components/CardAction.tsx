import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@components/ui';
import { space } from '@theme/index';

interface CardActionProps {
  text: string;
  /** For screen readers. */
  label: string;
  onPress: () => void;
}

/** A button beside a card's title that adds no height, so nothing jumps when it appears. */
export function CardAction({ text, label, onPress }: CardActionProps): ReactElement {
  return (
    <Button
      variant="plain"
      label={text}
      aria-label={label}
      onPress={onPress}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -space.md, marginRight: -space.md } });
