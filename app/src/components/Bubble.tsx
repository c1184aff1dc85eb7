import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@theme/index';

interface BubbleProps extends ViewProps {
  /** Hers sit on the right, on the brand's wash. Ordinary text is legible in both kinds. */
  mine?: boolean;
}

export function Bubble({ mine, style, ...rest }: BubbleProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, mine ? styles.mine : styles.theirs, style]} {...rest} />;
}

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    borderColor: colors.brandWash,
    backgroundColor: colors.brandWash,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
