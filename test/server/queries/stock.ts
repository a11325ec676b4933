export const samples = {
  ledger: [['item']],
  waiting: [[]],
  decided: [['issued']],
  requestedBy: [['user']],
  requestsOn: [['order']],
  usedSince: [
    [0, null],
    [0, 'item'],
  ],
};
