import { pick } from 'es-toolkit';
import { holds } from '../access/permissions';
import { locationKey } from '../assets/places';
import type { CommandName } from '../changes/catalogue';
import type { Occasion } from '../changes/command';
import { decideChange } from '../changes/decide';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import { uniqueKeyRef } from '../changes/uniqueKeys';
import { SKU_KEY } from '../stock/items';
import {
  importPermissions,
  type ImportBatch,
  type ImportRow,
  type ImportTally,
} from './calls';
import { decideEach } from './decideEach';
import { differences } from './differences';

export interface Importing extends Omit<Occasion, 'changeId' | 'at'> {
  /** A random id, the same each time it is asked for under one name. */
  idFor(name: string): string;
  /** What the log and the ledger give as the reason. */
  reason: string;
}

type Fate = 'created' | 'updated' | 'unchanged';

/** An import writes nothing itself: it runs the same commands as the forms, permissions and all. */
function clerkFor(draft: Draft, { idFor, reason, ...occasion }: Importing) {
  function run(name: CommandName, id: string, input: Record<string, unknown>) {
    // A new record's QR code is the id of the change that made it.
    const changeId = idFor(`${name} ${id}`);
    decideChange(
      draft,
      { name, input },
      { ...occasion, changeId, at: occasion.now },
      'any',
    );
  }

  /** The record that holds a tag, SKU or name, or the id for one that will. */
  function holderOf(kind: string, value: string) {
    const key = uniqueKeyRef(occasion.actor.companyId, kind, value).id;
    const ownerId = draft.find('uniqueKeys', key)?.ownerId;
    return { id: ownerId ?? idFor(key), exists: ownerId !== undefined };
  }

  function placeNamed(
    kind: 'department' | 'location',
    name: string,
    parentId: string | null = null,
  ) {
    const { id, exists } = holderOf(
      kind,
      kind === 'location' ? locationKey({ name, parentId }) : name,
    );
    if (exists) return id;
    if (!holds(occasion.actor, 'place.manage'))
      refuse('exchange.mayNotAddPlace', { field: kind, values: { name } });
    run(`${kind}.create`, id, { [`${kind}Id`]: id, name, parentId });
    return id;
  }

  return { draft, reason, run, holderOf, placeNamed };
}

type Clerk = ReturnType<typeof clerkFor>;

function importAsset(
  { draft, reason, run, holderOf, placeNamed }: Clerk,
  { values, path }: ImportRow,
  { defaults, update }: ImportBatch,
): Fate {
  const { id: assetId, exists } = holderOf('tag', values.tag ?? '');
  const bindSticker = (code?: string) =>
    code && run('asset.sticker', assetId, { assetId, code });

  if (!exists) {
    const whole = { ...pick(defaults, ['department', 'category']), ...values };
    run('asset.create', assetId, {
      ...whole,
      assetId,
      departmentId: placeNamed('department', whole.department ?? ''),
      locationId: path.reduce<string | null>(
        (parentId, name) => placeNamed('location', name, parentId),
        null,
      ),
    });
    bindSticker(values.stickerCode);
    if (values.lifecycle === 'retired')
      run('asset.retire', assetId, { assetId, reason });
    return 'created';
  }

  if (!update) return 'unchanged';
  const { stickerCode, ...edits } = differences(
    draft.get('assets', assetId),
    values,
  );
  const edited = Object.keys(edits).length > 0;
  if (edited) run('asset.edit', assetId, { ...edits, assetId });
  bindSticker(stickerCode);
  return edited || stickerCode ? 'updated' : 'unchanged';
}

function importItem(
  { draft, reason, run, holderOf }: Clerk,
  { values }: ImportRow,
  { defaults, update }: ImportBatch,
): Fate {
  const { id: itemId, exists } = holderOf(SKU_KEY, values.sku ?? '');
  if (!exists) {
    run('stock.create', itemId, { unit: defaults.unit, ...values, itemId });
    return 'created';
  }

  if (!update) return 'unchanged';
  const { onHand: counted, ...edits } = differences(
    draft.get('stockItems', itemId),
    values,
  );
  const edited = Object.keys(edits).length > 0;
  if (edited) run('stock.edit', itemId, { ...edits, itemId });
  if (counted === undefined) return edited ? 'updated' : 'unchanged';
  run('stock.count', itemId, { itemId, counted, note: reason });
  return 'updated';
}

/** The decision that imports a batch. Records are found by tag or SKU, so a repeat adds nothing. */
export function importBatch(batch: ImportBatch, importing: Importing) {
  const importRow = batch.kind === 'assets' ? importAsset : importItem;
  const decideRows = decideEach(batch.rows, (draft, row) =>
    importRow(clerkFor(draft, importing), row, batch),
  );

  return (draft: Draft) => {
    if (!holds(importing.actor, importPermissions[batch.kind]))
      refuse('common.notAllowed');
    const tally: ImportTally = {
      created: 0,
      updated: 0,
      unchanged: 0,
      refused: [],
    };
    for (const [{ line }, verdict] of decideRows(draft)) {
      if (verdict.kind === 'accepted') tally[verdict.value]++;
      else tally.refused.push({ line, refusal: verdict.refusal });
    }
    return tally;
  };
}
