export const exchangeText = {};
