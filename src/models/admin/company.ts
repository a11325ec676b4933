import type { z } from 'zod';
import { companyOf, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { withFormerCost } from '../core/formerCosts';
import { dayOf } from '../core/time';
import type { companySchema } from './calls';

interface Books {
  /** Whether any cost or personal rate has been recorded. */
  holdAmounts: boolean;
  decimalsOf(currency: string): number;
}

/** Amounts are whole minor units and are never converted, so $40.00 must not turn into ¥4,000. */
export function saveCompany(
  scene: Scene,
  settings: z.output<typeof companySchema>,
  { holdAmounts, decimalsOf }: Books,
) {
  const company = companyOf(scene);
  const otherUnits =
    decimalsOf(settings.currency) !== decimalsOf(company.currency);
  if (holdAmounts && otherUnits) {
    refuse('admin.currencyFixed', {
      field: 'currency',
      values: { from: company.currency, to: settings.currency },
    });
  }
  const changed = { ...company, ...settings };
  if (otherUnits) changed.formerRates = [];
  else if (company.laborRate > 0 && settings.laborRate !== company.laborRate) {
    const until = dayOf(scene.now, settings.timeZone);
    changed.formerRates = withFormerCost(
      { until, costPerHour: company.laborRate },
      company.formerRates,
      dayOf(company.createdAt, settings.timeZone),
    );
  }
  scene.save('companies', changed);
}
