import type { TextVariant } from '@/theme/typography';

const MAX_VALUE_LENGTHS = { total: 6, title: 9 };

/** Returns the largest type in which `value` fits on one line beside the subject. */
export function getValueVariant(value: string): TextVariant {
  if (value.length <= MAX_VALUE_LENGTHS.total) return 'total';
  return value.length <= MAX_VALUE_LENGTHS.title ? 'title' : 'section';
}
