export type ExchangeRefusal =
  | 'fileTooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'oldWorkbook'
  | 'unreadable'
  | 'brokenQuotes'
  | 'noRows'
  | 'mayNotAddPlace';
