import { useColors } from '@theme/index';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const SMALL_MOONS = [
  // New to full and back, as x, y and the lit part of a moon of radius 9.
  [14, 58, 'M0-9A9 9 0 0 1 0 9A5 9 0 0 0 0-9Z'],
  [54, 38, 'M0-9A9 9 0 0 1 0 9Z'],
  [166, 38, 'M0-9A9 9 0 0 0 0 9Z'],
  [206, 58, 'M0-9A9 9 0 0 0 0 9A5 9 0 0 1 0-9Z'],
] as const;

/** The moon's phases over a tide. */
export function Emblem(): ReactElement {
  const ink = useColors().onHeader;
  return (
    <View aria-hidden>
      <Svg width={220} height={84} viewBox="0 0 220 84" fill={ink}>
        <Circle cx={110} cy={30} r={30} opacity={0.14} />
        <Circle cx={110} cy={30} r={21} />
        {SMALL_MOONS.map(([x, y, lit]) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Circle r={9} opacity={0.16} />
            <Path d={lit} opacity={0.9} />
          </G>
        ))}
        <G fill="none" stroke={ink} strokeWidth={2.5} strokeLinecap="round">
          <Path d="M70 70q10-6 20 0t20 0t20 0t20 0" opacity={0.85} />
          <Path d="M90 79q10 6 20 0t20 0" opacity={0.5} />
        </G>
      </Svg>
    </View>
  );
}
