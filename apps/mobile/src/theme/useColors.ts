import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorName, type Colors, darkColors, lightColors, type ToneName } from './colors';

/** A colour's name, or a tone's name for that tone's text colour. */
export type ForegroundColor = ColorName | ToneName;

function isToneName(name: ForegroundColor): name is ToneName {
  return name in lightColors.tones;
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useForegroundColor(name: ForegroundColor): string {
  const colors = useColors();
  return isToneName(name) ? colors.tones[name].text : colors[name];
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
