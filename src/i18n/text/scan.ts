export const scanText = {};
