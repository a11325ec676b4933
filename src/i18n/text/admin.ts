export const adminText = {};
