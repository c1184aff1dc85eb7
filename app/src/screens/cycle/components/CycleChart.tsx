import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { type Cycle, formatDate, isInCountedRange } from '@marea/core';
import { Row, Stack, Text } from '@components/ui';
import { cycleInsights } from '@i18n/cycle';
import { space, themedStyles, useColors } from '@theme/index';

/** A longer cycle is drawn at this height, so that a gap of months cannot flatten the others. */
const TALLEST_DAYS = 60;
const HEIGHT = 130;
const WIDEST_BAR = 32;

interface CycleChartProps {
  /** Earliest first. */
  cycles: readonly Cycle[];
  average: number | null;
}

export function CycleChart({ cycles, average }: CycleChartProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = width / cycles.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.6);
  // Centres each bar over its label. The chart's own `initialSpacing` does not.
  const inset = (slot - barWidth) / 2;
  const plotWidth = width - 2 * inset;
  const heights = cycles.map(cycle => Math.min(cycle.length, TALLEST_DAYS));
  const bars = cycles.map((cycle, index) => ({
    value: heights[index],
    frontColor: isInCountedRange(cycle) ? colors.brand : 'transparent',
    barBorderWidth: isInCountedRange(cycle) ? 0 : 1.5,
    barBorderColor: colors.outline,
  }));

  return (
    <Stack>
      <View
        accessible
        role="img"
        aria-label={cycleInsights.chart(
          cycles.map(c => cycleInsights.bar(c.start, c.length, c.use)),
        )}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={[styles.plot, { marginHorizontal: inset }]}>
          {width > 0 && (
            <BarChart
              data={bars}
              width={plotWidth}
              height={HEIGHT}
              maxValue={Math.max(...heights, average ?? 0)}
              barWidth={barWidth}
              spacing={slot - barWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={6}
              barBorderTopRightRadius={6}
              hideRules
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisColor={colors.outline}
              xAxisLabelsHeight={0}
              disableScroll
              disablePress
              showReferenceLine1={average !== null}
              referenceLine1Position={average ?? 0}
              referenceLine1Config={{
                color: colors.text,
                thickness: 1.5,
                dashWidth: 5,
                dashGap: 4,
                width: plotWidth,
              }}
            />
          )}
        </View>
        <Row gap={0} style={styles.labels}>
          {cycles.map(cycle => (
            <Stack key={cycle.start} fill gap={0}>
              <Text
                variant="strong"
                centred
                color={isInCountedRange(cycle) ? 'text' : 'quiet'}
                maxFontSizeMultiplier={1.3}
              >
                {cycle.length}
              </Text>
              <Text variant="caption" color="quiet" centred maxFontSizeMultiplier={1.3}>
                {formatDate(cycle.start, 'd MMM')}
              </Text>
            </Stack>
          ))}
        </Row>
      </View>
      <Row aria-hidden wrap style={styles.keys}>
        {average !== null && (
          <Row>
            <Row gap="xs">
              <View style={styles.dash} />
              <View style={styles.dash} />
            </Row>
            <Text variant="caption" color="quiet">
              {cycleInsights.averageKey}
            </Text>
          </Row>
        )}
        {!cycles.every(isInCountedRange) && (
          <Row>
            <View style={styles.hollow} />
            <Text variant="caption" color="quiet">
              {cycleInsights.uncountedKey}
            </Text>
          </Row>
        )}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  plot: { height: HEIGHT + space.lg, overflow: 'hidden' },
  labels: { alignItems: 'flex-start' },
  keys: { columnGap: space.lg },
  dash: { width: 5, height: 1.5, backgroundColor: colors.text },
  hollow: { width: 12, height: 12, borderRadius: 3, borderWidth: 1.5, borderColor: colors.outline },
}));
