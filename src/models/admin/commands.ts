export const adminCommands = {};
