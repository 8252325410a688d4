/** Sizes in points and durations in milliseconds. */

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  /** Between an icon and its label. */
  iconGap: 6,
  /** Between the cards or controls of a stack or a row. */
  itemGap: 10,
  /** At both ends of a button, an input or a toast. */
  controlPadding: 14,
} as const;

export const radii = {
  panel: 32,
  card: 24,
  bubble: 22,
  toast: 20,
  thumbnail: 18,
  input: 16,
  tile: 12,
  textBlock: 8,
  full: 999,
} as const;

export const sizes = {
  hairline: 1,
  touchTarget: 48,
  header: 60,
  tabBar: 68,
  button: { large: 58, medium: 50, pill: 44 },
  input: 62,
  headerButton: 44,
  row: 56,
  chip: 38,
  rowButton: 36,
  shutter: 84,
  countBadge: 22,
  checkMark: 24,
  historyRow: 74,
  historyThumbnail: 62,
  inlineThumbnail: 44,
  resultPanel: 175,
  /** The widths at which centred text wraps. */
  centeredTitle: 300,
  centeredMessage: 290,
  upcomingCard: { minWidth: 136, maxWidth: 280 },
} as const;

export const iconSizes = {
  tag: 14,
  small: 16,
  pill: 18,
  row: 20,
  button: 22,
  tab: 24,
  large: 28,
  placeholder: 44,
} as const;

export const shadows = {
  card: '0 6px 14px rgba(42, 37, 48, 0.04)',
  floating: '0 12px 24px rgba(42, 37, 48, 0.12)',
  textBlock: '0 1px 3px rgba(42, 37, 48, 0.14)',
} as const;

export const DISABLED_OPACITY = 0.4;

export const motion = {
  pressedScale: 0.97,
  pressInMs: 90,
  pressOutMs: 140,
  enterMs: 260,
  enterDistance: 8,
  reducedMotionFadeMs: 150,
  scanLineMs: 1450,
  spinnerMs: 900,
} as const;

/** Returns the `hitSlop` that extends a control of `size` points to a full touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
