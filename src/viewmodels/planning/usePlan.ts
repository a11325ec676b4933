import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { planningQueries } from '@models/planning/queries';
import type { PreventivePlan } from '@models/planning/records';
import { dueAfterSkip, missedBy } from '@models/planning/recurrence';
import { confirm } from '@ui/overlays/confirm';
import { useActions } from '../core/useActions';
import { usePagedQuery } from '../core/usePagedQuery';
import { useRecord, useSyncMarks, useTable } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';

export function usePlan(planId: string) {
  const format = useFormat();
  const { holds, may, run } = useActions();
  const { record: plan, load } = useRecord('plans', planId);
  const asset = useAssetCards()[plan?.assetId ?? ''];
  const readsOrders = holds('order.readAll');
  const orders = usePagedQuery(
    plan && readsOrders ? planningQueries.ordersOfPlan(planId) : null,
  );

  const manages = plan !== undefined && may('plan.edit');
  const retired = asset?.lifecycle === 'retired';
  const missed = plan?.active ? missedBy(plan, format.today) : 0;

  /** Why no order has come, if one might be expected. */
  function standing({ active, nextDue, servedOn }: PreventivePlan) {
    if (!active)
      return t('planning.detail.off', {
        context: retired ? 'retired' : undefined,
      });
    if (nextDue > format.today) return null;
    const blocker = orders.records.find(order => order.open);
    if (blocker)
      return t('planning.detail.blocked', { number: blocker.number });
    if (missed > 0) return t('planning.detail.catchUp');
    return t(
      `planning.detail.${servedOn === format.today ? 'tomorrow' : 'soon'}`,
    );
  }

  async function skipMissed(behind: PreventivePlan) {
    const day = format.day(dueAfterSkip(behind, format.today));
    const agreed = await confirm({
      icon: 'skip',
      title: t('planning.skip.title', { count: missed }),
      body: t('planning.skip.body', { day }),
      yes: t('planning.actions.skip'),
    });
    if (agreed)
      await run(
        'plan.skipMissed',
        { planId },
        t('planning.done.skipped', { day }),
      );
  }

  const switchTo = (active: boolean) =>
    run(
      'plan.switch',
      { planId, active },
      t(`planning.done.${active ? 'turnedOn' : 'turnedOff'}`),
    );

  return {
    plan,
    load,
    asset,
    missed,
    manages,
    ownerName: useTable('colleagues')[plan?.ownerId ?? '']?.name,
    mark: useSyncMarks()('plans', planId),
    orders: readsOrders && orders,
    standing: plan && standing(plan),
    skip: manages && missed > 0 && (() => skipMissed(plan)),
    flip: manages && !retired && (() => switchTo(!plan.active)),
  };
}
