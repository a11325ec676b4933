export type ExchangeRefusal = never;
