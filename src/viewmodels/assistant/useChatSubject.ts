import { orderNumber } from '@i18n/orderWords';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { holds } from '@models/access/permissions';
import { readsAll } from '@models/access/reads';
import type { Routes } from '@navigation/params';
import { useTable } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';
import { useMember } from '../core/useWorkspace';

/** The record that the chat was opened from, and what this user is likely to ask first. */
export function useChatSubject({ orderId, assetId }: Routes['Assistant']) {
  const { actor } = useMember();
  const whole = useTable('orders')[orderId ?? ''];
  const summary = useTable('orderSummaries')[orderId ?? ''];
  const order = whole ?? summary;
  const asset = useAssetCards()[assetId ?? ''];

  const reports = holds(actor, 'request.create');
  const readsPast = readsAll(actor, 'orderSummaries');
  const general = !orderId && !assetId;
  const starters = [
    ['report', reports && !orderId],
    ['step', orderId],
    ['fixed', readsPast && !general],
    ['bring', readsPast && orderId],
    ['serviced', readsPast && assetId],
    ['next', general && holds(actor, 'order.work')],
    ['status', general && reports],
    ['guides', general],
  ] as const;

  return {
    subject: order
      ? {
          icon: 'order' as const,
          label: `${orderNumber(order)} ${order.title}`,
        }
      : asset && {
          icon: 'asset' as const,
          label: taggedName(asset),
        },
    starters: starters.flatMap(([key, offered]) =>
      offered ? t(`assistant.starters.${key}`) : [],
    ),
  };
}
