export const kpiCalls = {};
