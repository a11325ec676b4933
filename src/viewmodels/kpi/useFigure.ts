import { kpiWords } from '@i18n/kpiWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { figures, figuresOf, type Totals } from '@models/kpi/figures';
import type { KpiParams } from '@navigation/params/kpi';
import { readingOf } from './reading';
import { useAnswer } from './useAnswer';
import { useEvidence } from './useEvidence';
import { useScope } from './useScope';

export function useFigure({ figure: name, ...params }: KpiParams['Figure']) {
  const figure = figures.find(known => known === name) ?? figures[0];
  const words = kpiWords(useFormat());
  const filters = useScope(params);
  const { answer, ...asking } = useAnswer('kpi.dashboard', filters.scope);

  function working(totals: Totals) {
    const value = figuresOf(totals)[figure];
    return {
      numbers: words.working(figure, totals),
      result:
        value === null
          ? t('kpi.noDivisor')
          : t('kpi.working.equals', { value: words.exact(figure, value) }),
    };
  }

  return {
    title: t(`kpi.figures.${figure}.name`),
    filters,
    asking,
    evidence: useEvidence(
      figure,
      filters,
      asking.pending ? undefined : answer?.asOf,
    ),
    explained: answer && {
      reading: readingOf(figure, answer, words),
      current: working(answer.totals),
      previous: {
        ...working(answer.previous.totals),
        span: words.span(answer.previous),
      },
    },
  };
}

export type Explained = NonNullable<ReturnType<typeof useFigure>['explained']>;
