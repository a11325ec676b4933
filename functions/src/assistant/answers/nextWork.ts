import { dotted } from '@i18n/format';
import { assetName, dueText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { holds } from '@models/access/permissions';
import { endOfDay } from '@models/core/time';
import { workOrder } from '@models/orders/listing';
import { orderQueries } from '@models/orders/queries';
import type { OrderSummary, ServiceOrder } from '@models/orders/records';
import { priorities } from '@models/orders/terms';
import { requestQueries } from '@models/requests/queries';
import { paragraphs, sentences, type Outcome, type Turn } from '../turn';
import { openWorkOn } from './assetFacts';
import { progressLine } from './requestStatus';
import { naming, orderSource, titledSource } from './sources';

const WEIGHED = 40;

function stepOf({ status, open, reason, checklist }: ServiceOrder) {
  const at = checklist.findIndex(({ done }) => !done);
  const step = open ? checklist[at] : undefined;
  return sentences(
    !(step && status === 'inProgress') &&
      t(`assistant.says.next.${status}`, { reason }),
    step &&
      t('assistant.says.next.step', {
        number: at + 1,
        total: checklist.length,
        text: step.text,
      }),
  );
}

const aboutOrder = (order: OrderSummary) => ({
  memory: { assetId: order.assetId, symptom: order.title },
  replies: [t('assistant.starters.fixed'), t('assistant.starters.bring')],
});

const nextOn = (
  { format }: Turn,
  order: OrderSummary | ServiceOrder,
): Outcome => ({
  ...aboutOrder(order),
  text: paragraphs(
    progressLine(order.title, order, format),
    'checklist' in order && stepOf(order),
  ),
  sources: [orderSource(order)],
});

async function nextOwnOrder({ actor, lookUp, format }: Turn) {
  const orders = await lookUp.ask({
    ...orderQueries.openFor(actor.id),
    limit: WEIGHED,
  });
  const [first, second] = orders.sort(
    workOrder({
      userId: actor.id,
      now: format.now,
      endOfToday: endOfDay(format.today, format.timeZone),
    }),
  );
  if (!first) return null;
  const facts = dotted(
    assetName(first),
    first.locationName,
    dueText(first, format),
  );
  return {
    ...aboutOrder(first),
    text: paragraphs(
      t('assistant.says.next.first', { ...naming(first), facts }),
      stepOf(first),
      second && t('assistant.says.next.after', naming(second)),
    ),
    sources: orders.slice(0, 2).map(orderSource),
  };
}

async function nextDecision({ actor, lookUp }: Turn) {
  if (!holds(actor, 'request.decide')) return null;
  const waiting = await Promise.all(
    priorities.map(priority =>
      lookUp.ask(requestQueries.longestWaiting(priority)),
    ),
  );
  const request = waiting.flat().at(-1);
  if (!request) return null;
  return {
    text: t('assistant.says.next.decide', {
      title: request.title,
      priority: t(`orders.priority.${request.priority}`),
    }),
    sources: [titledSource('request')(request)],
  };
}

/** The next step of the record in view; with none, the user's next order or decision. */
export async function nextWork(turn: Turn): Promise<Outcome> {
  if (turn.order) return nextOn(turn, turn.order);
  const [open] = turn.assetId
    ? (await openWorkOn(turn, turn.assetId)).orders
    : [];
  if (open) return nextOn(turn, (await turn.lookUp.order(open.id)) ?? open);
  return (
    (await nextOwnOrder(turn)) ??
    (await nextDecision(turn)) ?? { text: t('assistant.says.next.nothing') }
  );
}
