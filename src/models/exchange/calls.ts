import { z } from 'zod';
import { LOCATION_LEVELS } from '../assets/nesting';
import { defineCall } from '../calls/call';
import type { Refusal } from '../changes/refusal';
import { limits, requiredText } from '../core/fields';
import { MINUTE } from '../core/time';

export const importLimits = {
  rows: 50_000,
  columns: 256,
  fileMegabytes: 15,
  unpackedMegabytes: 80,
  rowsPerCall: 200,
} as const;

const text = z.string().min(1).max(2000);
/** Short enough for the id of the record that reserves it. */
const key = requiredText(limits.name);

/** What a row says. A blank cell is left out, and each command checks the values that it is given. */
const importValues = z
  .object({
    tag: key,
    sku: key,
    name: text,
    category: text,
    department: key,
    location: text,
    manufacturer: text,
    serial: text,
    installDate: text,
    downtimeCostPerHour: z.number(),
    lifecycle: z.enum(['active', 'retired']),
    stickerCode: text,
    unit: text,
    shelf: text,
    onHand: z.number(),
    minLevel: z.number(),
    unitCost: z.number(),
  })
  .partial();

const importRow = z.object({
  line: z.number().int(),
  values: importValues,
  /** The names of a new asset's location and of those around it, outermost first. */
  path: z.array(key).max(LOCATION_LEVELS),
});

const importBatch = z.object({
  kind: z.enum(['assets', 'stock']),
  rows: z.array(importRow).min(1).max(importLimits.rowsPerCall),
  /** For new records, where their row is blank. */
  defaults: importValues,
  /** Whether records that are here already take the file's values. */
  update: z.boolean(),
});

export type ImportValues = z.infer<typeof importValues>;
export type ImportRow = z.infer<typeof importRow>;
export type ImportBatch = z.infer<typeof importBatch>;
export type ImportKind = ImportBatch['kind'];

export interface ImportTally {
  created: number;
  updated: number;
  unchanged: number;
  refused: { line: number; refusal: Refusal }[];
}

export const importPermissions = {
  assets: 'asset.edit',
  stock: 'stock.manage',
} as const;

export const exchangeCalls = {
  'exchange.import': defineCall<ImportTally>()({
    permission: Object.values(importPermissions),
    input: importBatch,
    timeoutMs: MINUTE,
  }),
};
