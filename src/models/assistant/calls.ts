export const assistantCalls = {};
