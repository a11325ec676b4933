import type { Company } from '@models/admin/records';
import { Refused } from '@models/changes/refusal';
import { dayOf } from '@models/core/time';
import { planningQueries } from '@models/planning/queries';
import type { PreventivePlan } from '@models/planning/records';
import { awaitsRun, runPlan } from '@models/planning/runPlan';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import { decideOn, type Transact } from '../data/decideOn';

export interface RunPorts {
  transact: Transact;
  /** One page of a query, in one company or, given null, in all. */
  page<C extends Collection>(
    companyId: string | null,
    query: Query<C>,
    after?: Records[C],
  ): Promise<Records[C][]>;
  now(): number;
  report(recordId: string, cause: unknown): void;
}

/**
 * Makes the orders of all plans that are due, by each company's own day. Each plan notes its own
 * turn, so the next wake takes up whatever a failure or a time limit left.
 */
export async function runDuePlans({ transact, page, now, report }: RunPorts) {
  const tally = { ordered: 0, blocked: 0, failed: 0 };

  async function* pagesOf<C extends Collection>(
    companyId: string | null,
    query: Query<C>,
  ) {
    let records: Records[C][] = [];
    do {
      records = await page(companyId, query, records.at(-1));
      yield records;
    } while (records.length === query.limit);
  }

  const noteFailure = (recordId: string) => (cause: unknown) => {
    tally.failed++;
    report(recordId, cause);
  };

  async function servePlan({ id, companyId }: PreventivePlan) {
    const settled = await decideOn(transact, companyId, draft =>
      runPlan(draft, id, now()),
    );
    if (settled.kind === 'refused') throw new Refused(settled.refusal);
    if (settled.value !== 'idle') tally[settled.value]++;
  }

  async function serveCompany({ id, timeZone }: Company) {
    const today = dayOf(now(), timeZone);
    for await (const plans of pagesOf(id, planningQueries.duePlans(today))) {
      // One at a time, since all of a company's orders take their numbers from one counter.
      for (const plan of plans) {
        if (awaitsRun(plan, today))
          await servePlan(plan).catch(noteFailure(plan.id));
      }
    }
  }

  for await (const companies of pagesOf(null, planningQueries.companies())) {
    await Promise.all(
      companies.map(company =>
        serveCompany(company).catch(noteFailure(company.id)),
      ),
    );
  }
  return tally;
}
