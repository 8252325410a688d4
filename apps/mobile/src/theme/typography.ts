import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const fontFamilies = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const;

/** The largest factor by which the system's text size setting may scale each role of text. */
const MAX_SCALE = { heading: 1.2, control: 1.5, content: 2 };

function defineVariant(
  role: keyof typeof MAX_SCALE,
  weight: keyof typeof fontFamilies,
  style: TextStyle,
): { style: TextStyle; maxScale: number } {
  return { style: { fontFamily: fontFamilies[weight], ...style }, maxScale: MAX_SCALE[role] };
}

export const typography = {
  airportCode: defineVariant('heading', 800, { fontSize: 56, lineHeight: 60, letterSpacing: -2 }),
  total: defineVariant('heading', 800, { fontSize: 42, lineHeight: 48, letterSpacing: -1.4 }),
  display: defineVariant('heading', 800, { fontSize: 34, lineHeight: 40, letterSpacing: -1 }),
  screenTitle: defineVariant('heading', 800, { fontSize: 30, lineHeight: 36, letterSpacing: -0.8 }),
  title: defineVariant('heading', 800, { fontSize: 26, lineHeight: 32, letterSpacing: -0.6 }),
  section: defineVariant('control', 700, { fontSize: 19, lineHeight: 25, letterSpacing: -0.3 }),
  button: defineVariant('control', 700, { fontSize: 17, lineHeight: 22, letterSpacing: -0.2 }),
  bodyStrong: defineVariant('content', 600, { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 }),
  body: defineVariant('content', 500, { fontSize: 16, lineHeight: 24 }),
  longBody: defineVariant('content', 400, { fontSize: 16, lineHeight: 24 }),
  chip: defineVariant('control', 600, { fontSize: 14, lineHeight: 20, letterSpacing: -0.1 }),
  headerLabel: defineVariant('heading', 600, { fontSize: 14, lineHeight: 20, letterSpacing: -0.2 }),
  smallStrong: defineVariant('content', 600, { fontSize: 14, lineHeight: 20 }),
  small: defineVariant('content', 500, { fontSize: 14, lineHeight: 20 }),
  meta: defineVariant('content', 500, { fontSize: 13, lineHeight: 18 }),
  metaStrong: defineVariant('control', 600, { fontSize: 13, lineHeight: 18 }),
  caption: defineVariant('content', 500, { fontSize: 12, lineHeight: 16 }),
  tab: defineVariant('heading', 600, { fontSize: 12, lineHeight: 16 }),
  tag: defineVariant('control', 700, { fontSize: 12, lineHeight: 16 }),
  overline: defineVariant('control', 600, {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  }),
};

export type TextVariant = keyof typeof typography;

const MAX_SHORT_BODY_LENGTH = 400;

/** Several paragraphs are easier to read in the regular weight. */
export function getBodyVariant(text: string): TextVariant {
  return text.length > MAX_SHORT_BODY_LENGTH ? 'longBody' : 'body';
}
