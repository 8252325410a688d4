type InputError =
  | 'invalidAmount'
  | 'amountNotPositive'
  | 'taxExceedsAmount'
  | 'tooManyDecimals'
  | 'ambiguousAmount'
  | 'currencyMismatch'
  | 'invalidPhone'
  | 'invalidExtension'
  | 'multiplePhones'
  | 'phoneTooLong'
  | 'invalidEmail'
  | 'invalidUrl'
  | 'invalidTimeZone'
  | 'ssidTooLong'
  | 'passwordOnOpenNetwork'
  | 'missingStart'
  | 'endBeforeStart';

export type ParseResult = { value: string; error?: never } | { value?: never; error: InputError };
