import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, radius, space, useColors } from '@theme/index';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { shrinkable, Text } from './Text';

/** An accent colour that has a wash. */
export type Tone =
  'brand' | 'danger' | 'success' | 'period' | 'fertile' | 'ovulation' | 'premenstrual';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Wash`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** An icon on a round wash. */
export function IconDisc({
  icon,
  tone = 'brand',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.55} color={tone} />
    </View>
  );
}

interface NoticeProps {
  message: string;
  /** "danger" is read out at once by screen readers. */
  tone?: Tone;
  icon?: IconName;
  /** Buttons or more text, under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'brand', icon, children }: NoticeProps): ReactElement {
  const failed = tone === 'danger';
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[`${tone}Wash`] }]}>
      <Icon name={icon ?? (failed ? 'warning' : 'info')} size={18} color={tone} />
      <Stack fill gap="sm">
        <Text variant="small" role={failed ? 'alert' : undefined}>
          {message}
        </Text>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  shrink: shrinkable,
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
});
