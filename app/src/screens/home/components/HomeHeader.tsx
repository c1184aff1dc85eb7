import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, formatDate } from '@marea/core';
import { GradientHeader, Icon, IconButton, Row, Stack, Tappable, Text } from '@components/ui';
import { useProfile } from '@hooks/diary';
import { emergency } from '@i18n/common';
import { home } from '@i18n/home';
import { CycleHeadline } from '@screens/cycle/components/CycleHeadline';
import { showEmergency } from '@store/overlays';
import { column, radius, space } from '@theme/index';

/** How far the first card reaches up into the header. */
export const OVERLAP = 40;

export function HomeHeader({ today }: { today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const name = useProfile().display_name;
  return (
    <GradientHeader>
      <Stack gap="lg" style={styles.content}>
        <Row gap={0}>
          <Stack fill gap={0}>
            <Text variant="small" color="onHeader">
              {formatDate(today, 'EEE d MMMM')}
            </Text>
            <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
              {home.greeting(name)}
            </Text>
          </Stack>
          <Tappable onPress={showEmergency} style={styles.emergency}>
            <View style={styles.pill}>
              <Icon name="emergency" size={16} color="onHeader" />
              <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.3}>
                {emergency.link}
              </Text>
            </View>
          </Tappable>
          <IconButton
            icon="settings"
            color="onHeader"
            label={home.settings}
            onPress={() => navigation.navigate('Settings')}
            style={styles.settings}
          />
        </Row>
        <CycleHeadline />
      </Stack>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column,
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: OVERLAP + space.lg,
  },
  emergency: { justifyContent: 'center', marginLeft: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  settings: { marginRight: -space.sm },
});
