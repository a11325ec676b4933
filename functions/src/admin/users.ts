import { customAlphabet } from 'nanoid';
import type { IssuedLogin } from '@models/admin/calls';
import { invite, withdrawInvitation } from '@models/admin/invitations';
import {
  generatedLogin,
  LEGIBLE_CHARACTERS,
  oneTimePassword,
} from '@models/admin/logins';
import { adminQueries } from '@models/admin/queries';
import type { User } from '@models/admin/records';
import { createLogin, editUser, issuePassword } from '@models/admin/users';
import { ask } from '../data/database';
import { accounts, alignClaims, ifUnknown } from '../session/claims';
import { makeMailable } from '../session/invited';
import { endOldSignIns } from '../session/signIns';
import { administerAs, type Handlers } from './administer';
import { releasingOrders } from './releasingOrders';

const draw = customAlphabet(LEGIBLE_CHARACTERS, 4);

async function unusedLogin(name: string): Promise<string> {
  const email = generatedLogin(name, draw);
  return (await accounts.getUserByEmail(email).catch(ifUnknown))
    ? unusedLogin(name)
    : email;
}

/** Makes the account if it is missing, so a new password also mends a login that was left half made. */
async function withNewPassword({
  id,
  name,
  email,
}: User): Promise<IssuedLogin> {
  const login = { email, password: oneTimePassword(draw) };
  await alignClaims(id);
  const updated = await accounts.updateUser(id, login).catch(ifUnknown);
  await (updated
    ? endOldSignIns(id)
    : accounts.createUser({ ...login, uid: id }));
  return { ...login, name };
}

export const userHandlers: Handlers = {
  async 'admin.invite'(input, caller) {
    const sameAddress = await ask(
      caller.company.id,
      adminQueries.usersAt(input.email),
    );
    await administerAs(
      caller,
      'admin.invite',
    )(scene => invite(scene, input, sameAddress));
    await makeMailable(input.email);
    return null;
  },

  async 'admin.withdrawInvitation'({ email }, caller) {
    const administer = administerAs(caller, 'admin.withdrawInvitation');
    await administer(scene => withdrawInvitation(scene, email));
    return null;
  },

  async 'admin.createLogin'(input, caller) {
    const administer = administerAs(caller, 'admin.createLogin');
    const email = await unusedLogin(input.name);
    return withNewPassword(
      await administer(scene => createLogin(scene, input, email)),
    );
  },

  async 'admin.issuePassword'({ userId }, caller) {
    const administer = administerAs(caller, 'admin.issuePassword');
    return withNewPassword(
      await administer(scene => issuePassword(scene, userId)),
    );
  },

  async 'admin.editUser'(input, caller) {
    await releasingOrders(
      { companyId: caller.company.id, userIds: [input.userId] },
      administerAs(caller, 'admin.editUser'),
      scene => editUser(scene, input),
    );
    await alignClaims(input.userId);
    return null;
  },
};
