import { round } from 'es-toolkit';
import { dotted, type Format } from '@i18n/format';
import { kpiWords, unitOf, type Quantity } from '@i18n/kpiWords';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import type { Dashboard } from '@models/kpi/dashboard';
import type { Evidence } from '@models/kpi/evidence';
import {
  figures,
  figuresOf,
  measures,
  type Measure,
  type Totals,
} from '@models/kpi/figures';
import type { Filters } from './useScope';

type Named = Pick<
  Filters,
  'scope' | 'departmentName' | 'assetName' | 'rangeName'
>;

/** Figures as rows for a spreadsheet: plain numbers, with their units in the header. */
export function sheetsFor(format: Format, filters: Named) {
  const { scope } = filters;
  const { plain } = kpiWords(format);
  const units = {
    percent: '%',
    hours: t('kpi.csv.hours'),
    money: format.currency,
    count: '',
  };
  const headed = (name: string, unit: string) =>
    unit ? t('kpi.csv.withUnit', { name, unit }) : name;
  const measureHead = (measure: Measure) =>
    headed(t(`kpi.measures.${measure}`), units[unitOf[measure]]);
  const cell = (quantity: Quantity, value: number | null) =>
    value === null ? null : round(plain(quantity, value), 4);
  const time = (at: number | null) =>
    at ? format.pattern(at, 'YYYY-MM-DD HH:mm') : null;

  const row = (
    label: string,
    totals: Totals,
    {
      from = scope.from,
      to = scope.to,
      departmentId = scope.departmentId,
      asset = filters.assetName,
    } = {},
  ) => [
    label,
    time(from),
    time(to),
    filters.departmentName(departmentId),
    asset,
    ...figures.map(figure => cell(figure, figuresOf(totals)[figure])),
    ...measures.map(measure => cell(measure, totals[measure])),
  ];

  return {
    fileName: (title: string) =>
      dotted(
        title,
        filters.rangeName,
        scope.departmentId && filters.departmentName(scope.departmentId),
        scope.assetId && filters.assetName,
      ),

    dashboard: ({ totals, previous, trend, departments, worst }: Dashboard) => [
      [
        t('kpi.csv.row'),
        headed(t('kpi.scope.from'), format.timeZone),
        headed(t('kpi.scope.to'), format.timeZone),
        t('kpi.scope.department'),
        t('kpi.scope.asset'),
        ...figures.map(figure =>
          headed(t(`kpi.figures.${figure}.name`), units[unitOf[figure]]),
        ),
        ...measures.map(measureHead),
      ],
      row(t('kpi.csv.period'), totals),
      row(t('kpi.csv.previous'), previous.totals, previous),
      ...trend.map(step => row(t('kpi.csv.step'), step.totals, step)),
      ...departments.map(one =>
        row(t('kpi.scope.department'), one.totals, one),
      ),
      ...(['cost', 'downtime'] as const).flatMap(by =>
        worst[by].map(one =>
          row(t(`kpi.worst.${by}`), one.totals, {
            asset: taggedName(one),
          }),
        ),
      ),
    ],

    evidence: (measure: Measure, { entries }: Evidence) => [
      [
        t('kpi.scope.asset'),
        t('kpi.csv.order'),
        t('kpi.csv.description'),
        headed(t('kpi.csv.start'), format.timeZone),
        headed(t('kpi.csv.end'), format.timeZone),
        measureHead(measure),
      ],
      ...entries.map(entry => [
        entry.assetTag,
        entry.orderNumber,
        entry.title,
        time(entry.start),
        time(entry.end),
        cell(measure, entry.amount),
      ]),
    ],
  };
}
