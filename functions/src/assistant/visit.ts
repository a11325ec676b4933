import type { Member } from '@models/access/membership';
import { readsAll } from '@models/access/reads';
import type { CheckedCallInput } from '@models/calls/catalogue';
import type { CompanyData } from './companyData';
import { emptySummary } from './register/entries';
import { registerOf } from './register/register';
import type { registerCache } from './register/registerCache';

/** Who is calling, and what the call may use. */
export interface Visit extends Pick<Member, 'actor' | 'company'> {
  now: number;
  data: CompanyData;
  registers: ReturnType<typeof registerCache>;
}

export type Saying = CheckedCallInput<'assistant.say'>;

export const talkId = ({ actor }: Visit) => `${actor.companyId}_${actor.id}`;

/** The company's assets, or none for someone who may not look them up. */
export const registerFor = async ({ actor, data, now, registers }: Visit) =>
  readsAll(actor, 'assetCards')
    ? registers(data, ['assets', 'locations', 'departments'], now)
    : registerOf(emptySummary().entries);
