import { dotted } from '@i18n/format';
import { taggedName } from '@i18n/transferWords';
import { refusalText, t } from '@i18n/translate';
import { selectQueue } from '@store/view';
import { useTable } from '../core/useRecords';
import { useStored } from '../core/useWorkspace';
import { isThere, useDestinationName } from './destination';
import { usePlaceNames } from './usePlaceNames';
import type { Batch } from './useTransfer';

/** Those that need the user come first. */
const STATES = ['refused', 'waiting', 'done'] as const;

interface MoveResult {
  state: (typeof STATES)[number];
  /** Why it was refused, or else where it came from. */
  detail?: string;
  /** The server refused it, so it waits on the Sync screen. */
  held?: boolean;
}

/** What became of each asset of a batch, kept up to date as the server answers. */
export function useBatchResults({ sent, to }: Batch) {
  const { waiting, held } = useStored(selectQueue);
  const assets = useTable('assets');
  const namesOf = usePlaceNames();

  function resultOf({ asset, result }: Batch['sent'][number]): MoveResult {
    if (!result.ok)
      return { state: 'refused', detail: refusalText(result.refusal) };
    const { id } = result.value;
    const stop = held.find(chain => chain.some(one => one.id === id))?.[0].held;
    if (stop)
      return {
        state: 'refused',
        detail: refusalText(stop.refusal),
        held: true,
      };

    const current = assets[asset.id];
    if (current?.changeIds?.includes(id)) return { state: 'done' };
    // It may have been sent again from the Sync screen, as a new change.
    if (waiting.some(({ subject }) => subject.id === asset.id))
      return { state: 'waiting' };
    return current && isThere(current, to)
      ? { state: 'done' }
      : { state: 'refused', detail: t('assets.moving.results.discarded') };
  }

  const results = sent.map(one => ({
    id: one.asset.id,
    title: taggedName(one.asset),
    detail: t('assets.moving.results.from', namesOf(one.asset)),
    ...resultOf(one),
  }));
  const groups = STATES.map(state => ({
    state,
    rows: results.filter(result => result.state === state),
  })).filter(({ rows }) => rows.length > 0);

  return {
    title: t('assets.moving.results.title', {
      place: useDestinationName()(to),
    }),
    state: groups[0]?.state ?? 'done',
    summary: dotted(
      ...groups
        .map(({ state, rows }) =>
          t(`assets.moving.results.${state}`, { count: rows.length }),
        )
        .reverse(),
    ),
    rows: groups.flatMap(({ rows }) => rows),
    anyHeld: results.some(result => result.held),
    leftIds: results
      .filter(result => result.state === 'refused' && !result.held)
      .map(({ id }) => id),
  };
}
