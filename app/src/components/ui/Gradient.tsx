import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { radius, useColors } from '@theme/index';

/** The rose header, with a tide drawn along its foot. Text on it takes the colour `onHeader`. */
export function GradientHeader({ style, children, ...rest }: ViewProps): ReactElement {
  const colors = useColors();
  const id = `rose${useId().replace(/\W/g, '')}`;
  return (
    <View style={[styles.header, { backgroundColor: colors.headerTo }, style]} {...rest}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.headerFrom} />
              <Stop offset="1" stopColor={colors.headerTo} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${id})`} />
          <Path d="M0 78C22 64 40 90 64 70S90 50 100 54V100H0Z" fill="#000" opacity={0.07} />
          <Path d="M0 90C26 80 44 98 68 84S92 72 100 74V100H0Z" fill="#000" opacity={0.07} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
