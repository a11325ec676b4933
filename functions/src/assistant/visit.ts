import type { Member } from '@models/access/membership';
import type { CheckedCallInput } from '@models/calls/catalogue';
import type { CompanyData } from './companyData';
import type { registerCache } from './register/registerCache';

/** Who is calling, and what the call may use. */
export interface Visit extends Pick<Member, 'actor' | 'company'> {
  now: number;
  data: CompanyData;
  registers: ReturnType<typeof registerCache>;
}

export type Saying = CheckedCallInput<'assistant.say'>;

export const talkId = ({ actor }: Visit) => `${actor.companyId}_${actor.id}`;
