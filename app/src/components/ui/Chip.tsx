import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { type IconName, radius, space, themedStyles } from '@theme/index';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { shrinkable, Text } from './Text';

interface ChipProps extends TappableProps {
  label: string;
  /** Makes it a checkbox (or a radio, with that `role`). Without it the chip is a button. */
  selected?: boolean;
  icon?: IconName;
}

/** A pill 36 high inside a 44 high target. Selection never changes its width. */
export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? 'onAccent' : 'brand'} />}
        <Text variant="label" color={selected ? 'onAccent' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export function ChipGroup({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().group, style]} {...rest} />;
}

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: shrinkable,
}));
