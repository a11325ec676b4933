import { unitOf, type KpiWords } from '@i18n/kpiWords';
import { t } from '@i18n/translate';
import type { Dashboard } from '@models/kpi/dashboard';
import {
  figuresOf,
  higherIsBetter,
  measuresBehind,
  type Figure,
} from '@models/kpi/figures';

/** One figure of a dashboard, as its card and its chart show it. */
export function readingOf(
  figure: Figure,
  { totals, previous, trend, grain }: Dashboard,
  words: KpiWords,
) {
  const name = t(`kpi.figures.${figure}.name`);
  const value = figuresOf(totals)[figure];
  const change = words.change(
    figure,
    value,
    figuresOf(previous.totals)[figure],
  );
  const parts =
    figure === 'cost' || figure === 'backlog' ? measuresBehind[figure] : [];
  return {
    figure,
    name,
    value: words.brief(figure, value),
    change,
    better: (change.direction === 'up') === higherIsBetter(figure),
    /** What a sum is made of. A ratio has no parts. */
    parts: parts.map(measure => ({
      name: t(`kpi.measures.${measure}`),
      value: words.exact(measure, totals[measure]),
    })),
    trendName: t(`kpi.trend.${grain}`, { figure: name }),
    steps: trend.map(step => ({
      label: words.step(step, grain),
      title: words.span(step),
      value: figuresOf(step.totals)[figure],
      values: parts.map(measure => step.totals[measure]),
    })),
    unit: words.sizes[unitOf[figure]],
    /** A percentage as text, since it needs all its digits, and anything else as a number to shorten. */
    onAxis: (amount: number) =>
      unitOf[figure] === 'percent'
        ? words.exact(figure, amount, 3)
        : words.plain(figure, amount),
    full: (amount: number | null) => words.exact(figure, amount),
  };
}

export type Reading = ReturnType<typeof readingOf>;
