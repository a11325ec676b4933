export const samples = {
  chat: [['user']],
  changedSince: ['assetCards', 'locations', 'departments', 'stockItems'].map(
    collection => [collection, 0],
  ),
  repairsSince: [[0]],
  closedOn: [['asset', 'corrective']],
  repairsWorded: [[['leak', 'seal']]],
  numbered: [[1]],
  plansOn: [['asset']],
};
