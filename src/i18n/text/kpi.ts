export const kpiText = {};
