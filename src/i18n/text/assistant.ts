export const assistantText = {};
