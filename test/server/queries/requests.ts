export const samples = { undecided: [[]], latest: [[]], madeBy: [['user']] };
