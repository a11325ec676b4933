export const planningText = {};
