export const samples = {
  ledger: [['item']],
  waiting: [[]],
  decided: [['issued']],
  requestedBy: [['user']],
  openRequestsFor: [['item']],
  requestsOn: [['order']],
  usedSince: [
    [0, null],
    [0, 'item'],
  ],
};
