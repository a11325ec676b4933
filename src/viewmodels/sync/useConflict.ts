import { useState } from 'react';
import { changeWords } from '@i18n/changeWords';
import { dotted } from '@i18n/format';
import { assetName, eventWords } from '@i18n/orderWords';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { EventKind } from '@models/orders/events';
import { orderQueries } from '@models/orders/queries';
import { selectQueue } from '@store/view';
import { useQuery, useSyncMarks, useTable } from '../core/useRecords';
import { useSignal, useStored } from '../core/useWorkspace';
import { formConflict, type Clash } from './conflicts';

/** These leave the version alone, or come before anyone can have seen the order. */
const NEVER_IN_THE_WAY: EventKind[] = [
  'created',
  'approved',
  'commented',
  'attached',
  'detached',
  'partUsed',
  'partReturned',
];
const MOST_SHOWN = 4;

export function useChangeWords() {
  const format = useFormat();
  const colleagues = useTable('colleagues');
  const departments = useTable('departments');
  const locations = useTable('locations');
  const stockItems = useTable('stockItems');

  return (change: Clash) =>
    changeWords(
      change,
      format,
      id =>
        (colleagues[id] ?? departments[id] ?? locations[id] ?? stockItems[id])
          ?.name,
    );
}

/** What happened to an order after the version that a change was made on. */
export function useEventsSince({ subject, version }: Clash) {
  const order = useTable('orders')[subject.id];
  const marks = useSyncMarks();
  const { records } = useQuery(order ? orderQueries.events(order.id) : null);
  const [first] = records.filter(event => event.seq === 1);
  const events = records.filter(
    ({ id, kind, onVersion, changeIds }) =>
      onVersion >= (version ?? 0) &&
      !NEVER_IN_THE_WAY.includes(kind) &&
      !marks('events', id) &&
      changeIds?.[0] !== first?.changeIds?.[0],
  );
  return {
    order,
    events,
    complete: order !== undefined && records.length >= order.eventCount,
  };
}

/** Both sides of a conflict, in words. */
export function useConflictSides(changes: [Clash, ...Clash[]]) {
  const [{ subject }] = changes;
  const format = useFormat();
  const wordsOf = useChangeWords();
  const { events } = useEventsSince(changes[0]);
  const request = useTable('requests')[subject.id];
  const context = subject.collection;
  return {
    title: refusalText({ code: 'common.conflict', values: { context } }),
    body: t('sync.conflict.body', { context }),
    mine: changes.map(wordsOf),
    theirs: request
      ? [
          {
            by: t('sync.conflict.current'),
            title: request.title,
            remark: dotted(
              request.description,
              assetName(request),
              t(`orders.priority.${request.priority}`),
            ),
          },
        ]
      : events.slice(0, MOST_SHOWN).map(event => ({
          by: t('sync.conflict.by', {
            name: event.userName,
            when: format.ago(event.recordedAt),
          }),
          ...eventWords(event, format),
        })),
  };
}

/** The conflict to put before the user now: an open form's, or one that the server has just reported. */
export function useCurrentConflict() {
  const { held } = useStored(selectQueue);
  const keyOf = ([{ id, version }]: (typeof held)[number]) =>
    `${id}@${version}`;
  const [shown, setShown] = useState(() => held.map(keyOf));
  const chain = held.find(
    candidate =>
      candidate[0].held?.refusal.code === 'common.conflict' &&
      !shown.includes(keyOf(candidate)),
  );
  return {
    inForm: useSignal(formConflict),
    chain,
    dismiss: () => setShown(held.map(keyOf)),
  };
}
