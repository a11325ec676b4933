import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { byTag } from '@models/assets/listing';
import {
  byName,
  idsWithin,
  lineOf,
  outlineOf,
} from '@models/assets/locationTree';
import { searchableText, searchFor } from '@models/core/words';
import type { Action, Offered } from '@ui';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue, useSyncMarks, useTable } from '../core/useRecords';

export type PlaceKind = 'departments' | 'locations';

interface PlaceRow {
  id: string;
  name: string;
  archived: boolean;
  depth: number;
  /** The assets in service there, in the places inside it too. */
  assetIds: string[];
}

type PlaceTask =
  | { kind: 'menu'; place: PlaceRow }
  | { kind: 'add'; parentId?: string }
  | { kind: 'edit'; id: string }
  | { kind: 'labels'; assetIds?: string[]; locationIds?: string[] };

function usePlaceRows(kind: PlaceKind) {
  const { records, load } = useCatalogue(kind);
  const locations = useTable('locations');
  const assets = useTable('assets');
  const rows = useMemo(() => {
    const places =
      kind === 'locations' ? outlineOf(locations) : byName(records);
    const rowOf = new Map<string, PlaceRow>(
      places.map(place => [place.id, { depth: 0, ...place, assetIds: [] }]),
    );
    for (const asset of byTag(Object.values(assets))) {
      if (asset.lifecycle === 'retired') continue;
      const holders =
        kind === 'locations'
          ? lineOf(locations, asset.locationId)
          : [{ id: asset.departmentId }];
      for (const { id } of holders) rowOf.get(id)?.assetIds.push(asset.id);
    }
    return [...rowOf.values()];
  }, [assets, kind, locations, records]);
  return { rows, load, locations };
}

/** The departments, or the tree of locations. */
export function usePlaces(kind: PlaceKind) {
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const { holds, run } = useActions();
  const { rows, load, locations } = usePlaceRows(kind);
  const [typed, setTyped] = useState('');
  const [task, setTask] = useState<PlaceTask | null>(null);
  const isTree = kind === 'locations';
  const mayLabel = holds('label.export');
  const inUse = rows.filter(row => !row.archived).map(({ id }) => id);

  const setArchived = (id: string, archived: boolean) =>
    isTree
      ? run('location.archive', { locationId: id, archived })
      : run('department.archive', { departmentId: id, archived });

  async function archive({ id, name, assetIds }: PlaceRow) {
    const within = isTree ? idsWithin(locations, id) : new Set([id]);
    const ids = inUse.filter(other => within.has(other));
    const body = [
      t('assets.places.archiving.body'),
      ids.length > 1 &&
        t('assets.places.archiving.inside', { count: ids.length - 1 }),
      assetIds.length > 0 &&
        t('assets.places.archiving.assets', { count: assetIds.length }),
    ];
    const sure = await confirm({
      icon: 'archive',
      title: t('assets.places.archiving.title', { name }),
      body: body.filter(Boolean).join(' '),
      yes: t('assets.places.archive'),
    });
    if (!sure) return;
    for (const each of ids.reverse())
      if (!(await setArchived(each, true))) return;
    toast(t('assets.places.wasArchived', { name }));
  }

  async function restore({ id, name }: PlaceRow) {
    if (await setArchived(id, false))
      toast(t('assets.places.wasRestored', { name }));
  }

  function actionsFor(place: PlaceRow): Offered<Action> {
    const { id, archived, assetIds } = place;
    const occupied = assetIds.length > 0;
    return [
      {
        icon: 'edit',
        label: t(`assets.places.${kind}.edit`),
        onPress: () => setTask({ kind: 'edit', id }),
      },
      isTree &&
        !archived && {
          icon: 'child',
          label: t('assets.places.addInside'),
          onPress: () => setTask({ kind: 'add', parentId: id }),
        },
      occupied && {
        icon: 'asset',
        label: t('assets.places.seeAssets'),
        onPress: () =>
          navigate.to(
            'Assets',
            isTree ? { locationId: id } : { departmentId: id },
          ),
      },
      isTree &&
        mayLabel &&
        !archived && {
          icon: 'qr',
          label: t('assets.detail.printLabel'),
          onPress: () => setTask({ kind: 'labels', locationIds: [id] }),
        },
      occupied &&
        mayLabel && {
          icon: 'print',
          label: t('assets.places.assetLabels'),
          onPress: () => setTask({ kind: 'labels', assetIds }),
        },
      {
        icon: archived ? 'restore' : 'archive',
        label: t(archived ? 'assets.places.restore' : 'assets.places.archive'),
        onPress: () => (archived ? restore : archive)(place),
      },
    ];
  }

  const wanted = searchFor(typed);
  const searching = typed.trim() !== '';
  return {
    load,
    task,
    setTask,
    actionsFor,
    total: rows.length,
    search: { value: typed, onChange: setTyped },
    labelAll:
      isTree &&
      mayLabel &&
      inUse.length > 0 &&
      (() => setTask({ kind: 'labels', locationIds: inUse })),
    // Out of its tree, a match says what it is inside.
    rows: rows
      .filter(row => !searching || wanted(searchableText(row.name)))
      .map(row => ({
        ...row,
        mark: marks(kind, row.id),
        depth: searching ? 0 : row.depth,
        inside: searching && isTree && lineOf(locations, row.id).at(-2)?.name,
      })),
  };
}
