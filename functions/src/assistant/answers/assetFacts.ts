import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import { assistantQueries } from '@models/assistant/queries';
import type { OrderSummary } from '@models/orders/records';
import { orderTypes } from '@models/orders/terms';
import type { Profile } from '../register/register';
import { sentences, type Outcome, type Turn } from '../turn';
import {
  assetLabel,
  assetSource,
  endedOn,
  naming,
  orderSource,
  titledSource,
} from './sources';

const OPEN_ORDERS_READ = 10;

export const notYours = (): Outcome => ({ text: t('assistant.says.notYours') });

export async function openWorkOn({ lookUp }: Turn, assetId: string) {
  const [card] = await lookUp.read('assetCards', [assetId]);
  const ids = card?.openOrderIds.slice(0, OPEN_ORDERS_READ) ?? [];
  return { card, orders: await lookUp.read('orderSummaries', ids) };
}

export const whereIs = ({ register }: Turn, asset: Profile): Outcome => ({
  text: t('assistant.says.whereIs', {
    asset: assetLabel(asset),
    place: asset.within.flatMap(id => register.placeName(id) ?? []).join(', '),
    department: register.departments.find(({ id }) => id === asset.departmentId)
      ?.name,
  }),
  sources: [assetSource(asset)],
});

export async function stateOf(turn: Turn, asset: Profile): Promise<Outcome> {
  const { card, orders } = await openWorkOn(turn, asset.id);
  if (!card) return notYours();
  return {
    text: sentences(
      t(`assistant.says.state.${card.lifecycle}`, { asset: assetLabel(asset) }),
      t('assistant.says.openWork', {
        orders: card.openOrderIds.length,
        requests: card.openRequestIds.length,
      }),
    ),
    sources: [assetSource(asset), ...orders.slice(0, 3).map(orderSource)],
  };
}

export async function lastService(
  { actor, lookUp, format }: Turn,
  asset: Profile,
): Promise<Outcome> {
  if (!readsAll(actor, 'orderSummaries')) return notYours();
  const [repair, service] = await Promise.all(
    orderTypes.map(async type => {
      const query = assistantQueries.closedOn(asset.id, type);
      return (await lookUp.ask({ ...query, limit: 1 }))[0];
    }),
  );
  const facts = (order: OrderSummary) => ({
    ...naming(order),
    asset: assetLabel(asset),
    when: endedOn(order, format),
  });
  return {
    text: sentences(
      service
        ? t('assistant.says.service.last', facts(service))
        : t('assistant.says.service.none', { asset: assetLabel(asset) }),
      repair && t('assistant.says.service.repair', facts(repair)),
    ),
    sources: [
      ...[service, repair].flatMap(order => (order ? orderSource(order) : [])),
      assetSource(asset),
    ],
  };
}

export async function nextService(
  turn: Turn,
  asset: Profile,
): Promise<Outcome> {
  const { actor, lookUp, format } = turn;
  const readsPlans = readsAll(actor, 'plans');
  if (!readsPlans && !readsAll(actor, 'orderSummaries')) return notYours();
  const [plans, { orders }] = await Promise.all([
    lookUp.ask(assistantQueries.plansOn(asset.id)),
    openWorkOn(turn, asset.id),
  ]);
  const open = orders.filter(({ type }) => type === 'preventive');
  const text = sentences(
    ...open.map(order =>
      t('assistant.says.service.open', {
        ...naming(order),
        when: format.date(order.deadline),
      }),
    ),
    ...plans.map(({ title, nextDue, intervalDays }) =>
      t('assistant.says.service.due', {
        title,
        when: format.day(nextDue),
        interval: t('common.time.days', { count: intervalDays }),
      }),
    ),
  );
  return {
    text:
      text ||
      t(`assistant.says.service.${readsPlans ? 'unplanned' : 'hidden'}`, {
        asset: assetLabel(asset),
      }),
    sources: [
      ...open.map(orderSource),
      ...plans.map(titledSource('plan')),
      assetSource(asset),
    ],
  };
}
