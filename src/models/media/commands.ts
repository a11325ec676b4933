export const mediaCommands = {};
