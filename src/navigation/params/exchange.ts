export interface ExchangeParams {
  Import: { kind: 'assets' | 'stock' };
  Export: object;
  Labels: object;
}
