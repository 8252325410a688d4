type InputError =
  | 'invalidAmount'
  | 'amountNotPositive'
  | 'tooManyDecimals'
  | 'ambiguousAmount'
  | 'invalidPhone'
  | 'invalidExtension'
  | 'invalidEmail'
  | 'invalidUrl'
  | 'invalidTimeZone'
  | 'ssidTooLong'
  | 'endBeforeStart';

export type ParseResult = { value: string; error?: never } | { value?: never; error: InputError };
