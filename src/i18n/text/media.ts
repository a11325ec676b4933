export const mediaText = {};
