import type { TextInputProps } from 'react-native';

import type { TextFormat } from '@/domain/fields/descriptors';

const SINGLE_LINE: TextInputProps = {
  autoCorrect: false,
  autoCapitalize: 'none',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};
/** Wraps a long value instead of scrolling it sideways. The return key still submits. */
const WRAPPING_LINE: TextInputProps = { ...SINGLE_LINE, multiline: true, blurOnSubmit: true };
const PARAGRAPHS: TextInputProps = { multiline: true, autoCapitalize: 'sentences' };

/** The keyboard and the behaviour of the input for each text format. */
export const INPUT_OPTIONS: Record<TextFormat, TextInputProps> = {
  name: { ...WRAPPING_LINE, autoCapitalize: 'words' },
  sentence: { ...WRAPPING_LINE, autoCapitalize: 'sentences' },
  paragraph: PARAGRAPHS,
  markdown: PARAGRAPHS,
  code: { ...SINGLE_LINE, autoCapitalize: 'characters' },
  reference: { ...WRAPPING_LINE, autoCapitalize: 'characters' },
  amount: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  extension: { inputMode: 'numeric' },
  email: { ...SINGLE_LINE, inputMode: 'email' },
  url: { ...SINGLE_LINE, inputMode: 'url' },
  ssid: SINGLE_LINE,
  password: { ...SINGLE_LINE, spellCheck: false },
};
