/** Simulates the system's text size, which React Native for Web lacks. */
import { Dimensions } from 'react-native';
import { typography } from '@/theme/typography';

import { controls } from '../previewState';

/** A variant's style is inline, so its values identify its elements. */
function createScaleRule(
  { style, maxScale }: (typeof typography)[keyof typeof typography],
  fontScale: number,
): string {
  const { fontFamily, fontSize = 0, lineHeight = 0, letterSpacing, textTransform } = style;
  const selectors = [
    `[style*="${fontFamily}"]`,
    `[style*="font-size: ${fontSize}px"]`,
    letterSpacing ? `[style*="letter-spacing: ${letterSpacing}px"]` : '',
    textTransform ? `[style*="${textTransform}"]` : '',
  ];
  const scale = Math.min(fontScale, maxScale);
  return `${selectors.join('')} {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

export function simulateFontScale(): void {
  const styleElement = document.head.appendChild(document.createElement('style'));

  function applyFontScale(): void {
    const { fontScale } = controls.getState();
    Dimensions.get('window').fontScale = fontScale;
    styleElement.textContent = Object.values(typography)
      .map((variant) => createScaleRule(variant, fontScale))
      .join('\n');
  }

  applyFontScale();
  // Each resize resets the scale. This listener precedes those of the app's components.
  Dimensions.addEventListener('change', applyFontScale);
  controls.subscribe(() => window.visualViewport?.dispatchEvent(new Event('resize')));
}
