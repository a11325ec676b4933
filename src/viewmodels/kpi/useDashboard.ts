import { kpiWords } from '@i18n/kpiWords';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { sumOf } from '@models/core/numbers';
import type { Dashboard } from '@models/kpi/dashboard';
import {
  figures,
  figuresOf,
  type Figure,
  type Totals,
} from '@models/kpi/figures';
import type { ScopeParams } from '@navigation/params/kpi';
import { selectQueue } from '@store/view';
import { useNavigate } from '../core/useNavigate';
import { useStored } from '../core/useWorkspace';
import { useSaveCsv } from '../exchange/useSaveCsv';
import { readingOf } from './reading';
import { sheetsFor } from './sheets';
import { useAnswer } from './useAnswer';
import { useScope } from './useScope';

export function useDashboard(params: ScopeParams) {
  const navigate = useNavigate();
  const format = useFormat();
  const saveCsv = useSaveCsv();
  const filters = useScope(params);
  const { answer, ...asking } = useAnswer('kpi.dashboard', filters.scope);
  const unsent = useStored(state => {
    const { waiting, held } = selectQueue(state);
    return waiting.length + held.flat().length;
  });
  const words = kpiWords(format);
  const sheets = sheetsFor(format, filters);

  function ranking({ worst, totals }: Dashboard, by: 'cost' | 'downtime') {
    const quantity = by === 'cost' ? 'cost' : 'downMs';
    const size = (sums: Totals) => ({ ...sums, ...figuresOf(sums) })[quantity];
    const assets = worst[by];
    const share = sumOf(assets, asset => size(asset.totals)) / size(totals);
    return {
      title: t(`kpi.worst.${by}`),
      hint:
        assets.length === 0
          ? t('kpi.worst.none')
          : t('kpi.worst.share', {
              count: assets.length,
              share: t('kpi.percent', { value: Math.round(100 * share) }),
            }),
      full: (amount: number) => words.exact(quantity, amount),
      entries: assets.map(({ assetId, tag, name, totals: sums }) => ({
        id: assetId,
        title: taggedName({ tag, name }),
        amount: size(sums),
        onPress: () => navigate.to('Dashboards', { ...params, assetId }),
      })),
    };
  }

  const cells = (totals: Totals) =>
    figures.map(figure => ({
      figure,
      name: t(`kpi.figures.${figure}.name`),
      value: words.brief(figure, figuresOf(totals)[figure]),
    }));

  const boardOf = (dashboard: Dashboard) => ({
    reading: (figure: Figure) => readingOf(figure, dashboard, words),
    open: (figure: Figure) => navigate.to('Figure', { ...params, figure }),
    rankings: filters.scope.assetId
      ? []
      : [ranking(dashboard, 'cost'), ranking(dashboard, 'downtime')],
    departments: dashboard.departments.map(({ departmentId, totals }) => ({
      id: departmentId,
      name: filters.departmentName(departmentId),
      cells: cells(totals),
      open: () => navigate.to('Dashboards', { ...params, departmentId }),
    })),
    total: cells(dashboard.totals),
    footnote: t('kpi.asOf', {
      time: format.stamp(dashboard.asOf),
      previous: words.span(dashboard.previous),
    }),
    save: () =>
      saveCsv(sheets.fileName(t('kpi.title')), sheets.dashboard(dashboard)),
  });

  return {
    filters,
    asking,
    /** Null too when there is nothing to count. */
    board: answer?.departments.length ? boardOf(answer) : null,
    unsent: unsent > 0 ? t('kpi.unsent', { count: unsent }) : null,
    addAsset: navigate.mayOpen('NewAsset') && (() => navigate.to('NewAsset')),
  };
}

export type Board = NonNullable<ReturnType<typeof useDashboard>['board']>;
