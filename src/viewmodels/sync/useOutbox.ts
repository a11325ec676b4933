import { groupBy } from 'es-toolkit';
import { dotted } from '@i18n/format';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { refused } from '@models/changes/refusal';
import { contested, workIn } from '@models/orders/heldWork';
import { isWorker } from '@models/orders/states';
import { refKey } from '@models/records';
import type { Chain } from '@store/outbox';
import { selectQueue } from '@store/view';
import { moveHeldFiles } from '@sync/media/moveHeldFiles';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import { announce } from '../core/announce';
import {
  useMember,
  useOnline,
  useStored,
  useWorkspace,
} from '../core/useWorkspace';
import { useUnsentFileCount } from '../media/useUnsentFiles';
import { useChangeWords, useEventsSince } from './useConflict';

export function useOutbox() {
  const { waiting, held } = useStored(selectQueue);
  const files = useUnsentFileCount();
  const { flush } = useWorkspace();
  return {
    waiting: Object.values(
      groupBy(waiting, ({ subject }) => refKey(subject)),
    ) as Chain[],
    held,
    empty: waiting.length + held.length + files === 0,
    sendNow: useOnline() && flush,
  };
}

const PLANNING = [
  'order.schedule',
  'order.unschedule',
  'order.edit',
  'order.deadline',
  'order.cancel',
];

/** A refused change with those behind it, and the ways out. */
export function useHeldChain(chain: Chain) {
  const [first] = chain;
  const workspace = useWorkspace();
  const { outbox } = workspace;
  const { actor } = useMember();
  const format = useFormat();
  const wordsOf = useChangeWords();
  const { order, events, complete } = useEventsSince(first);

  const ids = chain.map(({ id }) => id);
  const onOrder = first.subject.collection === 'orders';
  const inConflict = first.held?.refusal.code === 'common.conflict';
  const isWork = onOrder && chain.some(({ name }) => !PLANNING.includes(name));
  const outOfReach = isWork && (!order?.open || !isWorker(order, actor));
  const clashing =
    !inConflict || outOfReach
      ? []
      : onOrder
        ? contested(chain, complete ? events : null)
        : [first];

  async function sendWithout(dropped: Chain[number][]) {
    await outbox.discard(dropped.map(({ id }) => id));
    const rest = chain.find(entry => !dropped.includes(entry));
    if (rest) await outbox.retry(rest.id);
  }

  async function skip() {
    const question = {
      title: t('sync.skip.title', { change: wordsOf(first).title }),
      body: t('sync.skip.body'),
      yes: t('sync.skip.action'),
    };
    if (await confirm({ ...question, danger: true }))
      await sendWithout([first]);
  }

  async function handBack() {
    // Derived from the chain, so that trying again after an interruption makes no second request.
    const requestId = `${first.id}-back`;
    const lines = chain.map(entry =>
      dotted(
        format.pattern(entry.at, 'D MMM HH:mm'),
        ...Object.values(wordsOf(entry)),
      ),
    );
    const description = [
      t('sync.handBackIntro', { order: first.about }),
      ...lines,
    ].join('\n');
    const sent = await outbox.submit('request.handBack', {
      ...workIn(chain, actor.id, first.held?.at ?? first.at),
      requestId,
      orderId: first.subject.id,
      description,
    });
    if (!sent.ok && sent.refusal.code !== 'common.idTaken')
      return announce(sent);
    if (!(await moveHeldFiles(workspace, chain, requestId)))
      return announce(refused('common.notStored'));
    await outbox.discard(ids);
    toast(t('sync.handedBack'));
  }

  const obstacle = refusalText({
    code:
      order && !order.open ? `orders.${order.status}` : 'orders.notAssignee',
  });
  return {
    reason:
      inConflict && outOfReach
        ? t('sync.outOfReach', { obstacle })
        : first.held && refusalText(first.held.refusal),
    /** Retrying would overwrite what someone else set, so the user must choose first. */
    mustChoose: clashing.length > 0,
    retry: () => outbox.retry(first.id),
    handBack: outOfReach && handBack,
    keepTheirs: () => sendWithout(clashing),
    skip: chain.length > 1 && !inConflict && !outOfReach && skip,
    async discard() {
      const question = {
        title: t('sync.discard.title', { count: ids.length }),
        body: t('sync.discard.body'),
        yes: t('sync.discard.action'),
        no: t('sync.discard.keep'),
      };
      if (await confirm({ ...question, danger: true }))
        await outbox.discard(ids);
    },
  };
}
