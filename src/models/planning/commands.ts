export const planningCommands = {};
