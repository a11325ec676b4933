import { dotted, type Format } from '@i18n/format';
import { dueText, orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { assistantQueries } from '@models/assistant/queries';
import { orderQueries } from '@models/orders/queries';
import type { OrderProgress } from '@models/orders/records';
import { requestQueries } from '@models/requests/queries';
import type { ServiceRequest } from '@models/requests/records';
import { termsOf } from '../language/terms';
import { paragraphs, type Outcome, type Turn } from '../turn';
import { orderSource, titledSource } from './sources';

const SHOWN = 3;

const progressFacts = (progress: OrderProgress, format: Format) =>
  dotted(
    progress.endedAt === null && t(`orders.status.${progress.status}`),
    progress.reason,
    progress.assigneeName,
    dueText(progress, format),
  );

export const progressLine = (
  title: string,
  progress: OrderProgress,
  format: Format,
) =>
  t('assistant.says.requests.progress', {
    title,
    order: orderNumber(progress),
    facts: progressFacts(progress, format),
  });

const telling = (requests: ServiceRequest[], format: Format): Outcome => ({
  text: paragraphs(
    ...requests.map(({ title, progress, status, reason }) =>
      progress
        ? progressLine(title, progress, format)
        : t(`assistant.says.requests.${status}`, { title, reason }),
    ),
  ),
  sources: requests.map(titledSource('request')),
});

const ownRequests = ({ lookUp, actor }: Turn) =>
  lookUp.ask(requestQueries.madeBy(actor.id));

/** The user's latest requests, or those about the equipment that they name. Null if there are none such. */
export async function requestStatus(turn: Turn): Promise<Outcome | null> {
  const { finding, format } = turn;
  const requests = await ownRequests(turn);
  if (requests.length === 0 && !finding.clear)
    return { text: t('assistant.says.requests.none') };
  const isAbout = ({ assetId, title }: ServiceRequest) =>
    finding.clear && assetId
      ? finding.clear.id === assetId
      : finding.matches.some(({ asset }) => asset.id === assetId) ||
        termsOf(title).some(term => finding.kind?.called.has(term));
  const meant = finding.namesEquipment ? requests.filter(isAbout) : requests;
  return meant.length > 0 ? telling(meant.slice(0, SHOWN), format) : null;
}

export async function orderStatus(
  turn: Turn,
  number: number,
): Promise<Outcome> {
  const { lookUp, actor, format } = turn;
  const order =
    (await lookUp.ask(assistantQueries.numbered(number)))[0] ??
    (await lookUp.ask(orderQueries.numbered(actor.id, number)))[0];
  if (order) {
    return {
      text: paragraphs(progressLine(order.title, order, format), order.notes),
      sources: [orderSource(order)],
      memory: { assetId: order.assetId, symptom: order.title },
    };
  }
  const followed = (await ownRequests(turn)).filter(
    ({ progress }) => progress?.number === number,
  );
  if (followed.length > 0) return telling(followed, format);
  return {
    text: t('assistant.says.requests.noOrder', {
      order: orderNumber({ number }),
    }),
  };
}
