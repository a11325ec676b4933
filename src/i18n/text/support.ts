export const supportText = {};
