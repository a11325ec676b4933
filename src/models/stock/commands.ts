import { issuingCommands } from './issuing';
import { itemCommands } from './items';
import { requestingCommands } from './requesting';

export const stockCommands = {
  ...itemCommands,
  ...requestingCommands,
  ...issuingCommands,
};
