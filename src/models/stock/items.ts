import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { claimKey, comparable, releaseKey } from '../changes/uniqueKeys';
import {
  idField,
  limits,
  moneyField,
  optionalText,
  requiredText,
} from '../core/fields';
import { MINUTE } from '../core/time';
import { postMove } from './ledger';
import { levelField, quantityField } from './quantities';
import type { StockItem } from './records';

/** The kind of unique key that reserves an item's SKU. */
export const SKU_KEY = 'sku';

/** How far apart two devices may date the same moment, after the server's correction. */
const CLOCKS_APART = MINUTE;

const onItem = z.object({ itemId: idField });
const noteField = optionalText(limits.title);

const zeroIfBlank = (field: z.ZodNumber) =>
  field.nullish().transform(value => value ?? 0);

export const newItemInput = onItem.extend({
  sku: requiredText(40),
  name: requiredText(limits.name),
  unit: requiredText(20),
  shelf: optionalText(40),
  minLevel: zeroIfBlank(levelField),
  unitCost: zeroIfBlank(moneyField),
  onHand: zeroIfBlank(levelField),
});

const { shape } = newItemInput;

/** Only the fields to change, so that a late sync leaves other people's edits alone. */
const itemEditInput = onItem.extend({
  sku: shape.sku.optional(),
  name: shape.name.optional(),
  unit: shape.unit.optional(),
  shelf: shape.shelf.unwrap().optional(),
  minLevel: levelField.optional(),
  unitCost: moneyField.optional(),
});

export const countInput = onItem.extend({
  counted: levelField,
  note: noteField,
  /** The latest ledger entry that the server had confirmed to the counter's device. */
  seenSeq: z.number().int().min(0).default(0),
});

export const receiptInput = onItem.extend({
  qty: quantityField,
  unitCost: moneyField,
  note: noteField,
});

function claimSku(scene: Scene, { id, sku }: StockItem) {
  if (!claimKey(scene, SKU_KEY, sku, id))
    refuse('stock.skuTaken', { field: 'sku' });
}

function createItem(
  { itemId, onHand, ...fields }: z.output<typeof newItemInput>,
  scene: Scene,
) {
  const item: StockItem = {
    ...fields,
    id: itemId,
    companyId: scene.company.id,
    onHand: 0,
    archived: false,
    moveSeq: 0,
    movedAt: 0,
    countedAt: 0,
    everIssued: false,
  };
  claimSku(scene, item);
  if (onHand > 0) postMove(scene, item, { kind: 'count', qty: onHand });
  else scene.save('stockItems', item);
}

function editItem(input: z.output<typeof itemEditInput>, scene: Scene) {
  const item = scene.get('stockItems', input.itemId);
  const { unitCost = item.unitCost } = input;
  const edited: StockItem = {
    ...item,
    sku: input.sku ?? item.sku,
    name: input.name ?? item.name,
    unit: input.unit ?? item.unit,
    shelf: input.shelf ?? item.shelf,
    minLevel: input.minLevel ?? item.minLevel,
  };
  if (item.everIssued && edited.unit !== item.unit)
    refuse('stock.unitFixed', { field: 'unit' });
  if (comparable(edited.sku) !== comparable(item.sku)) {
    claimSku(scene, edited);
    releaseKey(scene, SKU_KEY, item.sku);
  }
  if (unitCost !== item.unitCost)
    postMove(scene, edited, { kind: 'revaluation', qty: 0, unitCost });
  else if (isEqual(edited, item)) refuse('stock.nothingChanged');
  else scene.save('stockItems', edited);
}

function countItem(
  { itemId, counted, note, seenSeq }: z.output<typeof countInput>,
  scene: Scene,
) {
  const item = scene.get('stockItems', itemId);
  // A count that arrives late must not undo what was issued or received after it was taken.
  if (item.moveSeq > seenSeq && item.movedAt > scene.at)
    refuse('stock.movedSinceCount');
  postMove(
    scene,
    { ...item, countedAt: scene.at },
    { kind: 'count', qty: counted - item.onHand, note },
  );
}

function receiveItem(
  { itemId, ...receipt }: z.output<typeof receiptInput>,
  scene: Scene,
) {
  const item = scene.get('stockItems', itemId);
  // A count taken after the goods came in has found them already.
  if (item.countedAt > scene.at + CLOCKS_APART)
    refuse('stock.countedSinceReceipt');
  postMove(scene, item, { kind: 'receipt', ...receipt });
}

const byKeeper = {
  subject: ['stockItems', 'itemId'],
  permission: ['stock.manage'],
} as const;

export const itemCommands = {
  'stock.create': defineCommand({
    ...byKeeper,
    creates: true,
    input: newItemInput,
    decide: createItem,
  }),

  'stock.edit': defineCommand({
    ...byKeeper,
    input: itemEditInput,
    decide: editItem,
  }),

  'stock.count': defineCommand({
    ...byKeeper,
    input: countInput,
    decide: countItem,
  }),

  'stock.receive': defineCommand({
    ...byKeeper,
    input: receiptInput,
    decide: receiveItem,
  }),

  'stock.archive': defineCommand({
    ...byKeeper,
    input: onItem.extend({ archived: z.boolean() }),
    decide({ itemId, archived }, scene) {
      const item = scene.get('stockItems', itemId);
      if (archived && item.onHand > 0) refuse('stock.stillOnHand');
      scene.save('stockItems', { ...item, archived });
    },
  }),
};
