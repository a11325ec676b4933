import { sortBy } from 'es-toolkit';
import { dotted, formatFor, type Format } from '@i18n/format';
import {
  assetName,
  eventWords,
  hoursText,
  spanText,
  type Difference,
} from '@i18n/orderWords';
import { t, type TextKey } from '@i18n/translate';
import type { Member } from '@models/access/membership';
import { sumOf } from '@models/core/numbers';
import type { Report, ReportBlock } from '@models/exchange/report';
import type { OrderEvent } from '@models/orders/events';
import { laborTotals } from '@models/orders/labor';
import type { ServiceOrder } from '@models/orders/records';
import type { LaborEntry } from '@models/orders/terms';
import { UNIT } from '@models/stock/quantities';

interface Printing {
  member: Pick<Member, 'company' | 'actor'>;
  now: number;
  unsynced: boolean;
}

const NONE = '–';
const column = (key: TextKey, share: number, figures = false) => ({
  title: t(key),
  share,
  figures,
});
const partsCost = ({ parts }: ServiceOrder) => sumOf(parts, part => part.cost);
const words = (text: string | null): ReportBlock[] =>
  text ? [{ kind: 'text', text }] : [];

function factsOf(order: ServiceOrder, format: Format): ReportBlock {
  const when = (at: number | null) =>
    at === null ? null : format.dateTime(at);
  const facts: [TextKey, string | null][] = [
    ['orders.fields.asset', assetName(order)],
    ['exchange.fields.department', order.departmentName],
    ['orders.fields.location', order.locationName],
    ['exchange.columns.requester', order.requesterName],
    ['orders.fields.assignee', order.assigneeName],
    ['orders.fields.priority', t(`orders.priority.${order.priority}`)],
    ['exchange.columns.created', when(order.createdAt)],
    ['exchange.columns.scheduled', when(order.scheduledStart)],
    ['orders.fields.deadline', when(order.deadline)],
    ['exchange.columns.started', when(order.startedAt)],
    ['exchange.columns.ended', when(order.endedAt)],
    [
      'exchange.columns.totalCost',
      format.money(order.laborCost + partsCost(order)),
    ],
  ];
  return {
    kind: 'facts',
    facts: facts.map(([key, value]) => [t(key), value ?? NONE]),
  };
}

function laborOf({ labor }: ServiceOrder, format: Format): ReportBlock[] {
  if (labor.length === 0) return [];
  const figures = (entries: LaborEntry[]) => {
    const { laborHours, laborCost } = laborTotals(entries);
    return [hoursText(laborHours), format.money(laborCost)];
  };
  return [
    {
      kind: 'table',
      columns: [
        column('exchange.columns.person', 3),
        column('exchange.report.when', 4),
        column('exchange.columns.hours', 1.5, true),
        column('exchange.columns.cost', 1.5, true),
      ],
      rows: sortBy(labor, ['start']).map(entry => [
        entry.userName,
        spanText(entry, format),
        ...(entry.end === null
          ? [t('exchange.report.running'), NONE]
          : figures([entry])),
      ]),
      total: [t('exchange.report.total'), '', ...figures(labor)],
    },
  ];
}

function partsOf(order: ServiceOrder, format: Format): ReportBlock[] {
  if (order.parts.length === 0) return [];
  return [
    {
      kind: 'table',
      columns: [
        column('exchange.columns.part', 7.2),
        column('exchange.columns.quantity', 1.5, true),
        column('exchange.columns.cost', 1.5, true),
      ],
      rows: order.parts.map(({ itemName, qty, unit, cost }) => [
        itemName,
        `${format.number(qty / UNIT)} ${unit}`,
        format.money(cost),
      ]),
      total: [t('exchange.report.total'), '', format.money(partsCost(order))],
    },
  ];
}

function differenceText({ label, from, to }: Difference) {
  const change = from
    ? t(to ? 'exchange.report.change' : 'exchange.report.was', { from, to })
    : to;
  return label ? `${label}: ${change}` : change;
}

const historyOf = (
  events: readonly OrderEvent[],
  format: Format,
): ReportBlock => ({
  kind: 'table',
  columns: [
    column('exchange.report.when', 2),
    column('exchange.columns.person', 2),
    column('exchange.report.what', 6),
  ],
  rows: sortBy(events, ['seq']).map(event => {
    const { title, differences = [], remark } = eventWords(event, format);
    return [
      format.dateTime(event.at),
      event.userName,
      [title, ...differences.map(differenceText), remark]
        .filter(Boolean)
        .join('\n'),
    ];
  }),
});

export function orderReport(
  order: ServiceOrder,
  events: readonly OrderEvent[],
  { member: { company, actor }, now, unsynced }: Printing,
): Report {
  // Seen from 1970, no date is "today" and each has its year, as paper needs.
  const format = formatFor(company, 0);
  const section = (key: TextKey, blocks: ReportBlock[]) =>
    blocks.length > 0 ? [{ title: t(key), blocks }] : [];
  const title = t('exchange.report.title', { number: order.number });
  const { checklist: steps } = order;

  return {
    overline: company.name,
    title,
    subtitle: order.title,
    status: dotted(
      t(`orders.type.${order.type}`),
      t(`orders.status.${order.status}`),
    ),
    sections: [
      {
        blocks: [
          factsOf(order, format),
          ...words(unsynced ? t('exchange.report.unsynced') : null),
        ],
      },
      ...section('orders.fields.description', words(order.description)),
      ...section(
        'orders.fields.steps',
        steps.length > 0 ? [{ kind: 'ticks', steps }] : [],
      ),
      ...section('exchange.columns.labor', laborOf(order, format)),
      ...section('exchange.columns.parts', partsOf(order, format)),
      ...section('orders.fields.notes', words(order.notes)),
      ...section('orders.fields.reason', words(order.reason)),
      ...section('exchange.report.signOff', [
        {
          kind: 'signatures',
          signers: [
            t('exchange.report.signers.worker'),
            t('exchange.report.signers.accepter'),
          ],
          caption: t('exchange.report.signHere'),
        },
      ]),
      ...section('exchange.report.history', [
        ...words(
          events.length < order.eventCount
            ? t('exchange.report.partial')
            : null,
        ),
        historyOf(events, format),
      ]),
    ],
    footer: dotted(
      title,
      t('exchange.report.zone', { zone: company.timeZone.replace(/_/g, ' ') }),
      t('exchange.report.footer', {
        when: format.dateTime(now),
        name: actor.name,
      }),
    ),
  };
}
