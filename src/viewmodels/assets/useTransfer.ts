import { uniq } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import { dotted } from '@i18n/format';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { likelyDepartments } from '@models/assets/listing';
import { asSeen, ASSETS_PER_BATCH } from '@models/assets/moving';
import type { Asset } from '@models/assets/records';
import { accepted, type Result } from '@models/changes/refusal';
import { idField } from '@models/core/fields';
import type { Scanned } from '@models/scan/lookUp';
import type { Routes } from '@navigation/params';
import type { Entry } from '@store/outbox';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue, useTable } from '../core/useRecords';
import {
  useDepartmentChoices,
  useLocationChoices,
} from '../core/useSiteChoices';
import { useMember, useWorkspace } from '../core/useWorkspace';
import {
  destinationSchema,
  isThere,
  submitMove,
  useDestinationName,
  type Destination,
} from './destination';
import { usePlaceNames } from './usePlaceNames';
import { warnOfBatchLimit } from './useSelection';

type MoveMode = 'transfer' | 'move';

export interface Batch {
  mode: MoveMode;
  to: Destination;
  sent: { asset: Asset; result: Result<Entry> }[];
}

const schemas: Record<
  MoveMode,
  z.ZodType<Destination, z.input<typeof destinationSchema>>
> = {
  transfer: destinationSchema.extend({ toDeptId: idField }),
  move: destinationSchema.extend({ toLocationId: idField }),
};

/** The assets to move, each remembered as it was when the user first saw it here. */
function usePicked(assetIds: string) {
  const { byId, load } = useCatalogue('assets');
  const [ids, setIds] = useState(() =>
    uniq(assetIds.split(',').filter(Boolean)).slice(0, ASSETS_PER_BATCH),
  );
  const assets = ids.flatMap(id => (Object.hasOwn(byId, id) && byId[id]) || []);
  const { current: seen } = useRef(new Map<string, Asset>());
  useEffect(() => {
    for (const id of seen.keys()) if (!ids.includes(id)) seen.delete(id);
    for (const asset of assets)
      if (!seen.has(asset.id)) seen.set(asset.id, asset);
  });
  function add(id: string) {
    if (ids.length >= ASSETS_PER_BATCH && !ids.includes(id))
      return warnOfBatchLimit();
    setIds(earlier => uniq([...earlier, id]));
  }
  return { assets, load, seen, add, setIds };
}

/** Transfer or Move location, for one asset or many. Each asset is a change of its own. */
export function useTransfer(params: Routes['Transfer']) {
  const navigate = useNavigate();
  const { outbox } = useWorkspace();
  const { user } = useMember();
  const namesOf = usePlaceNames();
  const destinationName = useDestinationName();
  const { assets, load, seen, add, setIds } = usePicked(params.assetIds ?? '');
  // As it was on opening, so that no chip shifts under the finger.
  const [knownLog] = useState(useTable('transfers'));
  const [mode, setMode] = useState<MoveMode>(
    params.mode === 'move' ? 'move' : 'transfer',
  );
  const [batch, setBatch] = useState<Batch | null>(null);

  const form = useEntryForm({
    schema: schemas[mode],
    initial: { toDeptId: null, toLocationId: null, at: null, note: '' },
    async send(to): Promise<Result<Batch['sent']>> {
      const sent = [];
      for (const asset of assets) {
        const shown = asSeen(seen.get(asset.id) ?? asset);
        const result = await submitMove(outbox, shown, to);
        sent.push({ asset, result });
        // Once told of someone else's move, the user may go on from there.
        if (!result.ok) seen.delete(asset.id);
      }
      const [first, second] = sent;
      return first && !second && !first.result.ok
        ? first.result
        : accepted(sent);
    },
    onDone(sent, to) {
      if (sent.length > 1) return setBatch({ mode, to, sent });
      const words = { tag: sent[0]?.asset.tag, place: destinationName(to) };
      toast(t(`assets.moving.${mode}.done`, words));
      navigate.back();
    },
  });
  useLeaveGuard({
    ...form,
    dirty: Boolean(form.values.note) || assets.length > 1,
  });

  const { toDeptId } = form.values;
  const departments = likelyDepartments(useDepartmentChoices(), {
    assets,
    log: Object.values(knownLog),
    ownIds: user.departmentIds,
  }).filter(
    ({ value }) =>
      value === toDeptId ||
      assets.length === 0 ||
      assets.some(asset => asset.departmentId !== value),
  );

  function warningFor(asset: Asset) {
    const { department, location } = namesOf(asset);
    if (asset.lifecycle === 'retired') return t('assets.lifecycle.retired');
    const place = toDeptId ? department : location;
    const there = isThere(seen.get(asset.id) ?? asset, form.values);
    return there && t('assets.moving.alreadyThere', { place });
  }

  return {
    form:
      form.refusal?.code === 'assets.movedMeanwhile'
        ? { ...form, problem: `${form.problem} ${t('assets.moving.again')}` }
        : form,
    load,
    mode,
    batch,
    choosing: {
      chosen: assets.map(({ id }) => id),
      limit: ASSETS_PER_BATCH,
      onChange: setIds,
    },
    departments,
    locations: useLocationChoices(),

    switchMode: {
      label: t(`assets.moving.${mode}.other`),
      onPress() {
        form.reset({ ...form.values, toDeptId: null });
        setMode(mode === 'move' ? 'transfer' : 'move');
      },
    },
    picked: assets.map(asset => {
      const warning = warningFor(asset);
      const count = asset.openOrderIds.length;
      return {
        id: asset.id,
        tag: asset.tag,
        title: taggedName(asset),
        warned: Boolean(warning),
        detail:
          warning ||
          dotted(
            ...Object.values(namesOf(asset)),
            count > 0 && t('assets.openOrders', { count }),
          ),
        remove: () => setIds(ids => ids.filter(id => id !== asset.id)),
      };
    }),
    /** A room's label names the destination. */
    takeScan: ({ kind, id }: Scanned) =>
      kind === 'asset' ? add(id) : form.set('toLocationId', id),
    tryAgain(assetIds: string[]) {
      // A form that has been saved takes no second press until it is reset.
      form.reset(form.values);
      seen.clear();
      setIds(assetIds);
      setBatch(null);
    },
  };
}

export type Transferring = ReturnType<typeof useTransfer>;
