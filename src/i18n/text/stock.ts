export const stockText = {};
