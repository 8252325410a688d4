import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import {
  type ColorName,
  type Colors,
  darkColors,
  darkTintColors,
  lightColors,
  type ToneName,
} from './colors';

/** A colour's name, or a tone's name for that tone's text colour. */
export type ForegroundColor = ColorName | ToneName;

function isToneName(name: ForegroundColor): name is ToneName {
  return name in lightColors.tones;
}

const PALETTES = { light: lightColors, dark: darkColors, darkTint: darkTintColors };

export const IsOnTintContext = createContext(false);

function usePaletteName(): keyof typeof PALETTES {
  const isOnTint = use(IsOnTintContext);
  if (useColorScheme() !== 'dark') return 'light';
  return isOnTint ? 'darkTint' : 'dark';
}

export function useColors(): Colors {
  return PALETTES[usePaletteName()];
}

export function useForegroundColor(name: ForegroundColor): string {
  const colors = useColors();
  return isToneName(name) ? colors.tones[name].text : colors[name];
}

/** Returns a hook for the current palette's style sheet, which is built at its first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  return function useStyles() {
    const name = usePaletteName();
    return (styleSheets[name] ??= StyleSheet.create(buildStyles(PALETTES[name])));
  };
}
