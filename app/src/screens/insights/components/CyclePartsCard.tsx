import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type CyclePart, MOODS, type PartMood } from '@marea/core';
import { Button, Card, Row, Stack, Text } from '@components/ui';
import { cyclePartText as text, score } from '@i18n/insights';
import { radius, space, themedStyles, useColors } from '@theme/index';

const TRACK_HEIGHT = 112;

const TONES = {
  period: { ink: 'period', wash: 'periodWash' },
  after: { ink: 'success', wash: 'successWash' },
  middle: { ink: 'ovulation', wash: 'ovulationWash' },
  premenstrual: { ink: 'premenstrual', wash: 'premenstrualWash' },
} as const satisfies Record<CyclePart, unknown>;

function Part({ part, average, days }: PartMood): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { ink, wash } = TONES[part];
  const height = ((average ?? 0) / MOODS.length) * TRACK_HEIGHT;
  return (
    <Stack
      fill
      gap="xs"
      accessible
      role="img"
      aria-label={text.describe(text.spoken[part], average, days)}
    >
      <Text variant="heading" centred color={average === null ? 'quiet' : 'text'}>
        {average === null ? text.none : score(average)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors[wash] }]}>
        <View style={[styles.bar, { height, backgroundColor: colors[ink] }]} />
      </View>
      <Text variant="caption" color="quiet" centred>
        {text.days(days)}
      </Text>
      <Text variant="label" centred maxFontSizeMultiplier={1.3}>
        {text.names[part]}
      </Text>
    </Stack>
  );
}

export function CyclePartsCard(props: { parts: PartMood[]; hasPeriod: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const shown = props.parts.filter(({ average }) => average !== null).length;
  if (!props.hasPeriod) {
    return (
      <Card title={text.title}>
        <Text color="quiet">{text.needsPeriod}</Text>
        <Button
          variant="secondary"
          label={text.openCalendar}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      </Card>
    );
  }
  return (
    <Card title={text.title}>
      <Row gap={0} style={styles.parts}>
        {props.parts.map(part => (
          <Part key={part.part} {...part} />
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {[shown > 0 && text.note, shown < props.parts.length && text.needsMoods]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  parts: { alignItems: 'flex-start' },
  track: {
    width: space.xl,
    height: TRACK_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.round,
  },
  bar: { borderRadius: radius.round },
}));
