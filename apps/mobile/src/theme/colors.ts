/** Text colours have a contrast of at least 4.5 on the fills that they are used on. */

export const lightColors = {
  background: '#FCF8F3',
  surface: '#FFFFFF',
  surfaceMuted: '#F3ECE3',
  divider: '#EDE5DA',
  primaryFill: '#2A2530',
  accentFill: '#FF8BA4',
  accentTint: '#FFE5E9',
  successFill: '#187A44',
  successTint: '#DAF1E0',
  warningTint: '#FFE9B0',
  errorTint: '#FDE5E2',
  badgeFill: '#FFD64A',
  cutoutOutline: '#FFFFFF',
  scrim: '#2A253066',
  cropDimming: '#2A253047',
  cameraOverlay: '#2A2530CC',
  translationBackground: '#FFFFFF',
  onTranslation: '#2A2530',
  onTranslationSecondary: '#57515E',
  textPrimary: '#2A2530',
  textSecondary: '#57515E',
  textTertiary: '#68626F',
  onPrimary: '#FFFFFF',
  toastAction: '#FFB3C3',
  onAccent: '#2A2530',
  onSuccess: '#FFFFFF',
  accentText: '#AE2B56',
  successText: '#146C3C',
  warningText: '#7A4E00',
  errorText: '#B3283F',
  controlBorder: '#8F8577',
  switchOffTrack: '#F3ECE3',
  switchOffThumb: '#8F8577',
  chartFood: '#DF6A58',
  chartTravel: '#2B7DBD',
  chartLodging: '#C4830F',
  chartOffice: '#7461DC',
  chartOther: '#8A8491',
  cameraBackground: '#342F3A',
  cameraBar: '#2A2530',
  cameraSuccess: '#86DDA8',
  cameraWarning: '#FFD37A',
  cameraControl: '#47414E',
  lineSelected: '#FF8BA44D',
  onCamera: '#FFFFFF',
  photoViewerBackground: '#000000',
  tones: {
    violet: { text: '#5342B8', tint: '#E7E1FC', panel: '#E7E1FC' },
    green: { text: '#146C3C', tint: '#D6EEDC', panel: '#D6EEDC' },
    pink: { text: '#A82853', tint: '#FFDFE6', panel: '#FFDFE6' },
    blue: { text: '#1A5F92', tint: '#DBEAFB', panel: '#DBEAFB' },
    teal: { text: '#0A626C', tint: '#CDEEF0', panel: '#CDEEF0' },
    terracotta: { text: '#A13B31', tint: '#FDE3DA', panel: '#FDE3DA' },
    amber: { text: '#7A4E00', tint: '#FDEDC4', panel: '#FDEDC4' },
    neutral: { text: '#57515E', tint: '#EEE8E1', panel: '#EEE8E1' },
  },
};

/** An SVG mask takes its opacity from luminance. */
export const maskColors = { opaque: '#FFFFFF', transparent: '#000000' };

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, 'tones'>;
/**
 * A text colour and its tint, shared by related capture kinds and expense categories. `panel`
 * replaces the tint in an area so large that it would glare in the dark theme.
 */
export type ToneName = keyof Colors['tones'];

const DARK_SURFACE = '#26222B';

export const darkColors: Colors = {
  background: '#18151B',
  surface: DARK_SURFACE,
  surfaceMuted: '#342F3A',
  divider: '#3A3541',
  primaryFill: '#F9F3EC',
  accentFill: '#FF8BA4',
  accentTint: '#F0A0B6',
  successFill: '#86DDA8',
  successTint: '#1D3A2B',
  warningTint: '#493815',
  errorTint: '#4A2328',
  badgeFill: '#FFD64A',
  cutoutOutline: '#FFFFFF',
  scrim: '#00000099',
  cropDimming: '#2A253047',
  cameraOverlay: '#2A2530CC',
  translationBackground: '#FFFFFF',
  onTranslation: '#2A2530',
  onTranslationSecondary: '#57515E',
  textPrimary: '#F9F3EC',
  textSecondary: '#CFC7D3',
  textTertiary: '#B1A9B8',
  onPrimary: '#2A2530',
  toastAction: '#A82853',
  onAccent: '#2A2530',
  onSuccess: '#12281B',
  accentText: '#FFA9BC',
  successText: '#86DDA8',
  warningText: '#FFD37A',
  errorText: '#FF9FA6',
  controlBorder: '#8B8493',
  switchOffTrack: '#342F3A',
  switchOffThumb: '#B1A9B8',
  chartFood: '#FF9480',
  chartTravel: '#6DB7F2',
  chartLodging: '#F5C04F',
  chartOffice: '#A999FA',
  chartOther: '#9D96A5',
  cameraBackground: '#342F3A',
  cameraBar: '#342F3A',
  cameraSuccess: '#86DDA8',
  cameraWarning: '#FFD37A',
  cameraControl: '#47414E',
  lineSelected: '#FF8BA44D',
  onCamera: '#FFFFFF',
  photoViewerBackground: '#000000',
  tones: {
    violet: { text: '#C5BAFF', tint: '#B3A7EE', panel: DARK_SURFACE },
    green: { text: '#86DDA8', tint: '#8FCBA5', panel: DARK_SURFACE },
    pink: { text: '#FFA9BC', tint: '#F0A0B6', panel: DARK_SURFACE },
    blue: { text: '#9CCDF7', tint: '#93BFE8', panel: DARK_SURFACE },
    teal: { text: '#8ADCE3', tint: '#7FC8D0', panel: DARK_SURFACE },
    terracotta: { text: '#FFB09F', tint: '#F3AE96', panel: DARK_SURFACE },
    amber: { text: '#FFD37A', tint: '#E8C672', panel: DARK_SURFACE },
    neutral: { text: '#CFC7D3', tint: '#B9B1BC', panel: DARK_SURFACE },
  },
};

const ON_TINT = '#2A2530';

/** The dark theme's colours for the content of a tint, which is light in that theme too. */
export const darkTintColors: Colors = {
  ...lightColors,
  // Shows through a ticket's notches.
  background: darkColors.background,
  accentTint: darkColors.accentTint,
  textSecondary: ON_TINT,
  textTertiary: ON_TINT,
  accentText: ON_TINT,
  successText: '#0B3D21',
  warningText: '#4A2F00',
  errorText: '#6E0F22',
  tones: Object.fromEntries(
    Object.entries(darkColors.tones).map(([name, tone]) => [name, { ...tone, text: ON_TINT }]),
  ) as Colors['tones'],
};
