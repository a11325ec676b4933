import type { z } from 'zod';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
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
  const { company } = scene;
  if (
    holdAmounts &&
    decimalsOf(settings.currency) !== decimalsOf(company.currency)
  ) {
    refuse('admin.currencyFixed', {
      field: 'currency',
      values: { from: company.currency, to: settings.currency },
    });
  }
  scene.save('companies', { ...company, ...settings });
}
