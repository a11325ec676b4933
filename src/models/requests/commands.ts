import { decidingCommands } from './deciding';
import { handBackCommands } from './handingBack';
import { reportingCommands } from './reporting';

export const requestCommands = {
  ...reportingCommands,
  ...decidingCommands,
  ...handBackCommands,
};
