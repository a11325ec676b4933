import type { z } from 'zod';
import { assetCommands } from '../assets/commands';
import { mediaCommands } from '../media/commands';
import { orderCommands } from '../orders/commands';
import { planningCommands } from '../planning/commands';
import type { Records } from '../records';
import { requestCommands } from '../requests/commands';
import { stockCommands } from '../stock/commands';
import { supportCommands } from '../support/commands';
import type { Command } from './command';

export const commands = {
  ...assetCommands,
  ...mediaCommands,
  ...orderCommands,
  ...planningCommands,
  ...requestCommands,
  ...stockCommands,
  ...supportCommands,
};

export type CommandName = keyof typeof commands;
export type InputOf<Name extends CommandName> = z.input<
  (typeof commands)[Name]['input']
>;
export type SubjectOf<Name extends CommandName> =
  Records[(typeof commands)[Name]['subject'][0]];

const byName = new Map<string, Command>(Object.entries(commands));

export const commandNamed = (name: string) => byName.get(name);
