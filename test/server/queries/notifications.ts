export const samples = { latest: [['user']] };
