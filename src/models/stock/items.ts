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
import { post } from './ledger';
import { levelField, quantityField } from './quantities';
import type { StockItem } from './records';
import { countStock, moveStock, seenSeqField } from './shelf';

/** The kind of unique key that reserves an item's SKU. */
export const SKU_KEY = 'sku';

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
  seenSeq: seenSeqField,
});

export const receiptInput = onItem.extend({
  qty: quantityField,
  unitCost: moneyField,
  note: noteField,
  seenSeq: seenSeqField,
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
    companyId: scene.actor.companyId,
    onHand: 0,
    archived: false,
    moveSeq: 0,
    movedAt: 0,
    countedAt: 0,
    everIssued: false,
  };
  claimSku(scene, item);
  if (onHand > 0) post(scene, item, { kind: 'count', qty: onHand });
  else scene.save('stockItems', item);
}

function editItem(input: z.output<typeof itemEditInput>, scene: Scene) {
  const item = scene.get('stockItems', input.itemId);

  const edited: StockItem = {
    ...item,
    sku: input.sku ?? item.sku,
    name: input.name ?? item.name,
    unit: input.unit ?? item.unit,
    shelf: input.shelf ?? item.shelf,
    minLevel: input.minLevel ?? item.minLevel,
    unitCost: input.unitCost ?? item.unitCost,
  };
  if (item.everIssued && edited.unit !== item.unit)
    refuse('stock.unitFixed', { field: 'unit' });
  if (comparable(edited.sku) !== comparable(item.sku)) {
    claimSku(scene, edited);
    releaseKey(scene, SKU_KEY, item.sku);
  }
  if (edited.unitCost !== item.unitCost)
    post(scene, edited, { kind: 'revaluation', qty: 0 });
  else if (isEqual(edited, item)) refuse('stock.nothingChanged');
  else scene.save('stockItems', edited);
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
    decide: ({ itemId, ...count }, scene) =>
      countStock(scene, scene.get('stockItems', itemId), count),
  }),

  'stock.receive': defineCommand({
    ...byKeeper,
    input: receiptInput,
    decide: ({ itemId, ...receipt }, scene) =>
      moveStock(scene, scene.get('stockItems', itemId), {
        ...receipt,
        kind: 'receipt',
      }),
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
