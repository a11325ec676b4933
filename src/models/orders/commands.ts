import { editingCommands } from './editing';
import { endingCommands } from './ending';
import { schedulingCommands } from './scheduling';
import { workingCommands } from './working';

export const orderCommands = {
  ...schedulingCommands,
  ...workingCommands,
  ...endingCommands,
  ...editingCommands,
};
