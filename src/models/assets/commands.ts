import { downtimeCommands } from './downtime';
import { movingCommands } from './moving';
import { placeCommands } from './places';
import { registerCommands } from './register';
import { retiringCommands } from './retiring';

export const assetCommands = {
  ...placeCommands,
  ...registerCommands,
  ...movingCommands,
  ...retiringCommands,
  ...downtimeCommands,
};
