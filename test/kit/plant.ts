import {
  defaultProfileId,
  type DefaultProfileKey,
} from '@models/access/defaultProfiles';
import type { Claims } from '@models/access/membership';
import type { User } from '@models/admin/records';
import { saveUser } from '@models/admin/saveUser';
import type { CommandName, InputOf } from '@models/changes/catalogue';
import { subjectOf, versionOf } from '@models/changes/decide';
import type { Draft } from '@models/changes/draft';
import type { Change } from '@models/changes/protocol';
import type { Collection } from '@models/records';
import { foundCompany } from '@models/session/foundCompany';
import { sessionText } from '@i18n/text/session';
import { applyChange } from '@server/changes/applyChange';
import { decideOn, type Transact } from '@server/data/decideOn';
import { newId } from '@services/device/ids';

export const ZONE = 'America/New_York';

export interface PlantOptions {
  companyId?: string;
  name?: string;
  adminName?: string;
  timeZone?: string;
  /** Rewrites what people type. */
  reword?<Input>(input: Input): Input;
}

/** A new company, driven through the server's own command code with a clock that can be set. */
export async function foundPlant(
  transact: Transact,
  options: PlantOptions = {},
) {
  const {
    companyId = newId(),
    name = 'Northfield Works',
    adminName = 'Ada Moss',
    timeZone = ZONE,
    reword = input => input,
  } = options;
  let clock: number | null = null;
  const now = () => clock ?? Date.now();

  /** Ids are shared by all companies, so each name is made this company's own. */
  const id = (key: string) => `${companyId}-${key.replace(/\W+/g, '-')}`;
  const emailOf = (person: string) => `${id(person)}@example.com`.toLowerCase();

  async function decide<Value>(decision: (draft: Draft) => Value) {
    const settled = await decideOn(transact, companyId, decision);
    if (settled.kind === 'refused')
      throw new Error(`Refused: ${JSON.stringify(settled.refusal)}`);
    return settled.value;
  }

  function personFor(claims: Claims, fullName: string, email: string) {
    /** Sends a change on the subject's current version, unless `change` says otherwise. */
    async function send<Name extends CommandName>(
      command: Name,
      input: InputOf<Name>,
      change: Partial<Change> = {},
    ) {
      const subject = subjectOf({ name: command, input });
      const version =
        subject &&
        versionOf(
          await decide(draft => draft.find(subject.collection, subject.id)),
        );
      return applyChange(
        { transact, claims, now: now() },
        {
          id: newId(),
          name: command,
          input: reword(input),
          at: now(),
          version,
          after: null,
          ...change,
        },
      );
    }
    /** Gives 'applied', or the refusal's code. */
    async function tries<Name extends CommandName>(
      command: Name,
      input: InputOf<Name>,
      change?: Partial<Change>,
    ) {
      const outcome = await send(command, input, change);
      return outcome.status === 'refused'
        ? outcome.refusal.code
        : outcome.status;
    }
    async function does<Name extends CommandName>(
      command: Name,
      input: InputOf<Name>,
      change?: Partial<Change>,
    ) {
      const outcome = await send(command, input, change);
      if (outcome.status === 'applied') return;
      throw new Error(
        `${command} ${JSON.stringify(input)}: ${JSON.stringify('refusal' in outcome ? outcome.refusal : outcome.status)}`,
      );
    }
    return {
      id: claims.userId,
      name: fullName,
      email,
      claims,
      send,
      tries,
      does,
    };
  }

  const founding = {
    companyId,
    userId: id(adminName),
    email: emailOf(adminName),
    now: now(),
    profileNames: sessionText.defaultProfiles,
  };
  const founder = await decide(draft =>
    foundCompany(draft, {
      ...founding,
      companyName: reword({ name }).name,
      name: adminName,
      timeZone,
      currency: 'USD',
      laborRate: 3000,
    }),
  );

  return {
    companyId,
    timeZone,
    id,
    now,
    decide,
    admin: personFor(founder, adminName, founding.email),
    /** Stops the clock at a moment; null lets it run again. */
    setClock: (at: number | null) => void (clock = at),
    read: <C extends Collection>(collection: C, recordId: string) =>
      decide(draft => draft.get(collection, recordId)),
    async hire(
      fullName: string,
      profile: DefaultProfileKey,
      details: Partial<User> = {},
    ) {
      const user: User = {
        id: id(fullName),
        companyId,
        profileId: defaultProfileId(companyId, profile),
        ...reword({ name: fullName }),
        email: emailOf(fullName),
        departmentIds: [],
        active: true,
        laborRate: null,
        ...details,
      };
      await decide(draft =>
        saveUser(draft, { ...draft.find('users', user.id), ...user }),
      );
      return personFor(
        { userId: user.id, companyId, profileId: user.profileId },
        fullName,
        user.email,
      );
    },
  };
}

export type Plant = Awaited<ReturnType<typeof foundPlant>>;
export type Person = Plant['admin'];
