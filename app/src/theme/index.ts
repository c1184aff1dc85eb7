import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearance } from '@store/appearance';
import { type Colors, darkColors, lightColors } from './colors';

export type { ColorName, Colors } from './colors';
export type { IconName } from './icons';
export * from './metrics';

export function useIsDark(): boolean {
  const system = useColorScheme();
  const chosen = useAppearance(state => state.appearance);
  return (chosen === 'system' ? system : chosen) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** A hook for styles that depend on the theme. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(make(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
