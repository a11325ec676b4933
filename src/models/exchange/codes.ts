export type ExchangeRefusal =
  | 'fileTooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'tooManyOrders'
  | 'oldWorkbook'
  | 'unreadable'
  | 'brokenQuotes'
  | 'noRows'
  | 'mayNotAddPlace';
