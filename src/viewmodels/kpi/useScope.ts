import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { kpiWords } from '@i18n/kpiWords';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { accepted } from '@models/changes/refusal';
import { dayOf, MINUTE } from '@models/core/time';
import {
  presets,
  presetSpan,
  type Preset,
  type Span,
} from '@models/kpi/periods';
import {
  faultIn,
  NO_DEPARTMENT,
  rangeSchema,
  type Scope,
} from '@models/kpi/scope';
import type { KpiParams, ScopeParams } from '@navigation/params/kpi';
import { useEntryForm } from '../core/useEntryForm';
import { useTable } from '../core/useRecords';
import { byLabel, useAssetCards } from '../core/useSiteChoices';

const USUAL_RANGE: Preset = 'last6Months';
const NO_RANGE = { range: undefined, from: undefined, to: undefined };

/** The range, department and asset that figures are for. They live in the screen's address. */
export function useScope(params: ScopeParams) {
  const { setParams } =
    useNavigation<NavigationProp<Pick<KpiParams, 'Dashboards'>>>();
  const format = useFormat();
  const departments = useTable('departments');
  const assets = useAssetCards();

  const custom = rangeSchema.safeParse({
    from: Number(params.from),
    to: Number(params.to),
  }).data;
  const preset = presets.find(name => name === params.range) ?? USUAL_RANGE;
  const scope: Scope = {
    ...(custom ?? presetSpan(preset, format.timeZone, format.now)),
    departmentId: params.departmentId || null,
    assetId: params.assetId || null,
  };

  // Archived departments and retired assets are offered too, since they have a past.
  const departmentChoices = [
    { value: '', label: t('kpi.scope.allDepartments') },
    ...Object.values(departments)
      .map(({ id, name, archived }) => ({
        value: id,
        label: name,
        hint: archived ? t('kpi.scope.archived') : undefined,
      }))
      .sort(byLabel),
    {
      value: NO_DEPARTMENT,
      label: t('kpi.scope.noDepartment'),
      hint: t('kpi.scope.noDepartmentHint'),
    },
  ];
  const assetChoices = useMemo(
    () => [
      { value: '', label: t('kpi.scope.allAssets') },
      ...Object.values(assets)
        .map(({ id, tag, name, lifecycle }) => ({
          value: id,
          label: taggedName({ tag, name }),
          hint: lifecycle === 'retired' ? t('kpi.scope.retired') : undefined,
        }))
        .sort(byLabel),
    ],
    [assets],
  );
  const departmentName = (id: string | null) =>
    departmentChoices.find(({ value }) => value === (id ?? ''))?.label ??
    t('kpi.scope.department');

  return {
    scope,
    custom,
    preset: custom ? null : preset,
    narrowed: Boolean(
      custom || preset !== USUAL_RANGE || scope.departmentId || scope.assetId,
    ),
    presetChoices: presets.map(value => ({
      value,
      label: t(`kpi.presets.${value}`),
    })),
    departmentChoices,
    assetChoices,
    departmentName,
    rangeName: kpiWords(format).span(scope),
    assetName:
      assetChoices.find(({ value }) => value === (scope.assetId ?? ''))
        ?.label ?? t('kpi.scope.asset'),
    choosePreset: (range: Preset) => setParams({ ...NO_RANGE, range }),
    chooseSpan: ({ from, to }: Span) =>
      setParams({ ...NO_RANGE, from: String(from), to: String(to) }),
    chooseDepartment: (id: string) =>
      setParams({ departmentId: id || undefined }),
    chooseAsset: (id: string) => setParams({ assetId: id || undefined }),
    reset: () =>
      setParams({ ...NO_RANGE, departmentId: undefined, assetId: undefined }),
  };
}

export type Filters = ReturnType<typeof useScope>;

export function useRangeForm(filters: Filters, onDone: () => void) {
  const { timeZone } = useFormat();
  const { custom } = filters;
  // A date with no time is the last millisecond of that day, and a range leaves out its end.
  const asTyped = (to: number) =>
    dayOf(to - 1, timeZone) < dayOf(to, timeZone) ? to - 1 : to;
  return useEntryForm({
    schema: rangeSchema,
    initial: custom ? { ...custom, to: asTyped(custom.to) } : {},
    async send({ from, to }) {
      const span = { from, to: Math.ceil(to / MINUTE) * MINUTE };
      const refusal = faultIn(span, Date.now());
      return refusal ? { ok: false, refusal } : accepted(span);
    },
    onDone(span) {
      onDone();
      filters.chooseSpan(span);
    },
  });
}
