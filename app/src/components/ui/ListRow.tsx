import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, radius, space, useColors } from '@theme/index';
import { Card } from './Card';
import { Icon } from './Icon';
import { Divider, Stack } from './Layout';
import { IconDisc, type Tone } from './Notice';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ListRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

/** A settings-style row. It is a button when it has `onPress`. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  ...rest
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} size={36} />}
      <Stack fill gap={0}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing ?? (rest.onPress && <Icon name="next" />)}
    </>
  );
  if (!rest.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable style={styles.row} {...rest}>
      {content}
    </Tappable>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and is announced once. */
export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.brand : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...rest}
    />
  );
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: { width: 46, padding: 3, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
