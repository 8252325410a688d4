import type { TextVariant } from '@/theme/typography';

const MAX_STRONG_VALUE_LENGTH = 100;
const UNBREAKABLE_TEXT = /^[!-~]+$/;
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Sets a long text in the regular weight. An email, link or code of more than `maxLineLength`
 * characters gets a smaller size, and may wrap before its separators instead of inside a word.
 */
export function typesetValue(
  value: string,
  maxLineLength: number,
): { text: string; variant: TextVariant } {
  if (UNBREAKABLE_TEXT.test(value) && value.length > maxLineLength) {
    return { text: value.replace(/[@./]/g, `${ZERO_WIDTH_SPACE}$&`), variant: 'chip' };
  }
  const variant = value.length > MAX_STRONG_VALUE_LENGTH ? 'longBody' : 'bodyStrong';
  return { text: value, variant };
}
