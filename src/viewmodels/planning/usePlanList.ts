import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { searchableText, searchFor } from '@models/core/words';
import type { PreventivePlan } from '@models/planning/records';
import { isBehind } from '@models/planning/recurrence';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';

const planViews = ['all', 'behind', 'off'] as const;
type PlanView = (typeof planViews)[number];

const inView: Record<
  PlanView,
  (plan: PreventivePlan, today: string) => boolean
> = {
  all: () => true,
  behind: isBehind,
  off: plan => !plan.active,
};

const soonestFirst = (a: PreventivePlan, b: PreventivePlan) =>
  Number(b.active) - Number(a.active) ||
  (a.nextDue + a.id < b.nextDue + b.id ? -1 : 1);

export function usePlanList() {
  const { today } = useFormat();
  const navigate = useNavigate();
  const { may } = useActions();
  const assets = useAssetCards();
  const { records, load } = useCatalogue('plans');
  const [view, setView] = useState<PlanView>('all');
  const [typed, setTyped] = useState('');

  const searching = typed !== '';
  const sorted = useMemo(() => [...records].sort(soonestFirst), [records]);
  const texts = useMemo(
    () =>
      searching
        ? sorted.map(({ title, assetId }) =>
            searchableText(
              title,
              assets[assetId]?.tag ?? null,
              assets[assetId]?.name ?? null,
            ),
          )
        : [],
    [assets, searching, sorted],
  );
  const wanted = searchFor(typed);

  return {
    plans: sorted.filter(
      (plan, index) => inView[view](plan, today) && wanted(texts[index] ?? ''),
    ),
    assets,
    load,
    hasAny: records.length > 0,
    search: { value: typed, onChange: setTyped },
    views: {
      value: view,
      onChange: setView,
      choices: planViews.map(value => ({
        value,
        label: t(`planning.plans.views.${value}`),
      })),
    },
    clear() {
      setView('all');
      setTyped('');
    },
    create: may('plan.create') && {
      icon: 'add' as const,
      label: t('planning.actions.create'),
      onPress: () => navigate.to('NewPlan'),
    },
    open: (planId: string) => navigate.to('Plan', { planId }),
  };
}
