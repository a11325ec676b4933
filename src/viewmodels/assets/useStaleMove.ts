import { t } from '@i18n/translate';
import { asSeen } from '@models/assets/moving';
import type { Asset } from '@models/assets/records';
import type { Chain, Entry } from '@store/outbox';
import { tableOf } from '@store/records';
import { selectView } from '@store/view';
import type { Action } from '@ui';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import { announce } from '../core/announce';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import { useWorkspace } from '../core/useWorkspace';
import {
  destinationSchema,
  submitMove,
  useDestinationName,
  type Destination,
} from './destination';
import { usePlaceNames } from './usePlaceNames';

const isMove = ({ name }: Entry) =>
  name === 'asset.transfer' || name === 'asset.move';

/** What is left to do of a move, given where the asset is now. It keeps its time if that comes later. */
function remainderOf(entry: Entry, asset: Asset): Destination | null {
  const to = destinationSchema.parse(entry.input);
  const at = to.at ?? entry.at;
  const toDeptId = to.toDeptId === asset.departmentId ? null : to.toDeptId;
  const toLocationId =
    to.toLocationId === asset.locationId ? null : to.toLocationId;
  return toDeptId || toLocationId
    ? { ...to, toDeptId, toLocationId, at: at > asset.standing.at ? at : null }
    : null;
}

/** The way on from a move that someone else got in before, which no Retry could put through. */
export function useStaleMove(chain: Chain): Action | null {
  const [first] = chain;
  const assetId = first.subject.id;
  const navigate = useNavigate();
  const { outbox, store } = useWorkspace();
  const namesOf = usePlaceNames();
  const destinationName = useDestinationName();
  const asset = useTable('assets')[assetId];
  if (!asset || first.held?.refusal.code !== 'assets.movedMeanwhile')
    return null;

  const moves = chain.filter(isMove);
  const last = moves.at(-1);
  const undoes = chain.some(({ name }) => name === 'asset.undoMove');
  const to = last && !undoes && remainderOf(last, asset);
  if (!to) {
    return {
      icon: 'history',
      label: t('assets.moving.seeLog'),
      onPress: () => navigate.to('Asset', { assetId, tab: 'transfers' }),
    };
  }

  async function replay() {
    for (const entry of moves) {
      const now = tableOf(selectView(store.getState()).tables, 'assets')[
        assetId
      ];
      const left = now && remainderOf(entry, now);
      const result = left && (await submitMove(outbox, asSeen(now), left));
      if (result && !announce(result)) return;
      await outbox.discard([entry.id]);
    }
    const rest = chain.find(entry => !isMove(entry));
    if (rest) await outbox.retry(rest.id);
    toast(t(`assets.moving.${mode}.done`, words));
  }

  const mode = to.toDeptId ? 'transfer' : 'move';
  const words = { tag: asset.tag, place: destinationName(to) };
  const question = {
    title: t('assets.moving.anyway.title', words),
    body: t('assets.moving.anyway.body', {
      from: t('assets.log.place', namesOf(asset)),
      name: asset.lastEntry.userName,
    }),
    yes: t(`assets.moving.${mode}.action`),
  };
  return {
    icon: 'transfer',
    label: t(`assets.moving.${mode}.anyway`),
    async onPress() {
      if (await confirm({ ...question, icon: 'transfer' })) await replay();
    },
  };
}
