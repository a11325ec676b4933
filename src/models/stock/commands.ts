export const stockCommands = {};
