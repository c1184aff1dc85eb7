import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CyclePart, MOODS, type PartMood } from '@marea/core';
import { Button, Card, MoodFace, Row, Stack, Text } from '@components/ui';
import { cyclePartText as text, score } from '@i18n/insights';
import { type ColorName, radius, space, useColors } from '@theme/index';

const FACE = 28;

/** How far a face rises for each point of mood. */
const STEP = 22;

const WASHES = {
  period: 'periodWash',
  after: 'page',
  middle: 'page',
  premenstrual: 'premenstrualWash',
} as const satisfies Record<CyclePart, ColorName>;

function Part({ part, average, days }: PartMood): ReactElement {
  const colors = useColors();
  const face = MOODS.find(mood => average !== null && mood === Math.round(average));
  const rise = ((average ?? 3) - 1) * STEP;
  return (
    <Stack
      fill
      gap="xs"
      accessible
      role="img"
      aria-label={text.describe(text.spoken[part], average, days)}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: colors[WASHES[part]], paddingBottom: space.sm + rise },
        ]}
      >
        {face && <MoodFace mood={face} size={FACE} />}
        <Text variant="strong" color={face ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
          {average === null ? text.none : score(average)}
        </Text>
      </View>
      <Text variant="caption" color="quiet" centred>
        {text.days(days)}
      </Text>
      <Text variant="caption" centred maxFontSizeMultiplier={1.3}>
        {text.names[part]}
      </Text>
    </Stack>
  );
}

export const CyclePartsCard = memo(function CyclePartsCard(props: {
  parts: PartMood[];
  hasPeriod: boolean;
}): ReactElement {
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
      <Row gap="xs" style={styles.parts}>
        {props.parts.map(part => (
          <Part key={part.part} {...part} />
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {[shown > 0 && text.note, shown < props.parts.length && text.needsMoods, text.lateDays]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  track: {
    height: 4 * STEP + FACE + 2 * space.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
});
