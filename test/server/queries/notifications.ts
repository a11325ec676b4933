export const samples = { unread: [['user']], latest: [['user']] };
