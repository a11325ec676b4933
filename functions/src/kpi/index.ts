import type { Member } from '@models/access/membership';
import { refuse, Refused } from '@models/changes/refusal';
import { mayList } from '@models/kpi/access';
import { dashboardOf, type Accounts } from '@models/kpi/dashboard';
import { evidenceOf } from '@models/kpi/evidence';
import { faultIn, type Scope } from '@models/kpi/scope';
import { serve, type Caller } from '../calls/serve';
import { answerFrom } from './answer';
import { storeOf } from './storeOf';

function answer<Asked extends Scope & { asOf?: number }, Answer>(
  question: (accounts: Accounts, asked: Asked) => Promise<Answer>,
  asked: Asked,
  { company, now }: Caller & Member,
) {
  const fault = faultIn(asked, now);
  if (fault) throw new Refused(fault);
  return answerFrom(
    storeOf(company.id),
    { timeZone: company.timeZone, now, asOf: asked.asOf },
    accounts => question(accounts, asked),
  );
}

export const kpi = serve(
  {
    'kpi.dashboard': (scope, caller) => answer(dashboardOf, scope, caller),
    'kpi.records': (asked, caller) =>
      mayList(caller.actor, asked.measure)
        ? answer(evidenceOf, asked, caller)
        : refuse('common.notAllowed'),
  },
  // An instance has the memory for one large plant's figures, and working them out fills its core.
  { concurrency: 1 },
);
