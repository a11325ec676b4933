import { countBy, groupBy, isEqual, keyBy, omit, sumBy } from 'es-toolkit';
import { progressOf, summaryOf } from '@models/orders/copies';

const bySeq = entries => [...(entries ?? [])].sort((a, b) => a.seq - b.seq);
const gapless = (entries, count) =>
  entries.length === count &&
  entries.every(({ seq }, index) => seq === index + 1);

/** How many times each accepted change shows in the server's logs, beside how many times it should. */
function tally(server, ledger) {
  const texts = [
    ...server.requests.map(({ title }) => title),
    ...server.downtimes.map(({ cause }) => cause),
    ...[...server.transfers, ...server.stockMoves, ...server.partRequests].map(
      ({ note }) => note,
    ),
  ];
  const marks = countBy(texts, text => text);
  const events = groupBy(server.events, event => event.changeIds[0]);
  const receipts = new Set(server.receipts.map(({ id }) => id));
  const issues = countBy(
    server.stockMoves.filter(({ kind }) => kind === 'issue'),
    move => move.partRequestId,
  );

  return ledger.accepted.map(({ id, name, mark, input, device }) => {
    const notSynced =
      ledger.discarded.has(id) ||
      device
        .queue()
        .held.flat()
        .some(entry => entry.id === id);
    const receipted = receipts.has(`${device.person.id}_${id}`);
    let found = marks[mark] ?? 0;
    if (name === 'part.issue')
      found = receipted ? (issues[input.partRequestId] ?? 0) : 0;
    else if (name === 'downtime.end')
      found = Number(
        receipted &&
          server.downtimes.some(
            stop => stop.id === input.downtimeId && stop.end !== null,
          ),
      );
    else if (/^order\.|approve/.test(name))
      found = Math.max(
        0,
        ...Object.values(countBy(events[id] ?? [], event => event.kind)),
      );
    return { name, found, wanted: notSynced ? 0 : 1 };
  });
}

const STATE_AFTER = {
  created: 'pending',
  scheduled: 'scheduled',
  unscheduled: 'pending',
  started: 'inProgress',
  resumed: 'inProgress',
  paused: 'paused',
  closed: 'closed',
  cancelled: 'cancelled',
};

function orderFaults(order, events) {
  const turns = events.filter(({ kind }) => STATE_AFTER[kind]);
  const worked = sumBy(
    turns.slice(1).map((turn, index) => [turns[index], turn]),
    ([from, to]) =>
      STATE_AFTER[from.kind] === 'inProgress' ? to.at - from.at : 0,
  );
  return [
    !gapless(events, order.eventCount) && 'has gaps in its events',
    STATE_AFTER[turns.at(-1)?.kind] !== order.status &&
      'has a state that its events do not explain',
    Math.abs(worked - order.laborHours * 3_600_000) > 0.5 &&
      'has hours that its events do not explain',
    turns.some(
      (turn, index) =>
        /start|pause|resume/.test(turns[index - 1]?.kind) &&
        turn.at < turns[index - 1].at,
    ) && 'changed state before its previous start, pause or resume',
  ];
}

const copyFaults = (order, summary = {}, requests) => [
  !isEqual(
    omit(summary, ['id', 'companyId', 'rev', 'syncedAt']),
    summaryOf(order),
  ) && 'differs from its summary',
  order.followers.some(
    ({ requestId }) =>
      !isEqual(requests[requestId].progress, progressOf(order)),
  ) && 'differs from the progress on a request',
];

function assetFaults(asset, log, downtimes = []) {
  const last = log.findLast(
    ({ seq, voidsSeq }) =>
      voidsSeq === null && !log.some(entry => entry.voidsSeq === seq),
  );
  const open = downtimes.filter(({ end }) => end === null);
  return [
    !gapless(log, asset.logSeq) && 'has gaps in its log',
    !isEqual(
      [asset.departmentId, asset.locationId],
      [last.toDeptId, last.toLocationId],
    ) && 'is not where its log says',
    (open.length > 1 || open[0]?.id !== asset.openDowntime?.id) &&
      'has the wrong open downtime',
  ];
}

const itemFaults = (item, moves) => [
  sumBy(moves, move => move.qty) !== item.onHand && 'differs from its ledger',
  moves.some(move => move.balance < 0) && 'went below zero',
];

export const AUDITED = [
  'requests',
  'orders',
  'orderSummaries',
  'assets',
  'transfers',
  'downtimes',
  'stockItems',
  'stockMoves',
  'partRequests',
  'receipts',
];

/** Judges a run from the server's records: each list is empty when all is well. */
export function audit(server, ledger) {
  const counts = tally(server, ledger);
  const under = (collection, field) =>
    groupBy(server[collection], record => record[field]);
  const [events, logs, downtimes, moves] = [
    under('events', 'orderId'),
    under('transfers', 'assetId'),
    under('downtimes', 'assetId'),
    under('stockMoves', 'itemId'),
  ];
  const [summaries, requests] = [server.orderSummaries, server.requests].map(
    records => keyBy(records, ({ id }) => id),
  );
  const about = (name, faults) =>
    faults.filter(Boolean).map(fault => `${name} ${fault}`);
  return {
    lost: counts
      .filter(({ found, wanted }) => found < wanted)
      .map(({ name }) => name),
    doubled: counts
      .filter(({ found, wanted }) => found > wanted)
      .map(({ name }) => name),
    broken: [
      ...server.orders.flatMap(order =>
        about(`Order ${order.number}`, [
          ...orderFaults(order, bySeq(events[order.id])),
          ...copyFaults(order, summaries[order.id], requests),
        ]),
      ),
      ...about('An order number', [
        new Set(server.orders.map(order => order.number)).size <
          server.orders.length && 'is used twice',
      ]),
      ...server.assets.flatMap(asset =>
        about(
          asset.tag,
          assetFaults(asset, bySeq(logs[asset.id]), downtimes[asset.id]),
        ),
      ),
      ...server.stockItems.flatMap(item =>
        about(item.sku, itemFaults(item, moves[item.id])),
      ),
    ],
  };
}
