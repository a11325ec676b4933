import { sceneAs } from '@models/admin/authority';
import { looksOneTime } from '@models/admin/logins';
import { adminQueries } from '@models/admin/queries';
import { leaveCompany } from '@models/admin/users';
import { refuse } from '@models/changes/refusal';
import { MINUTE } from '@models/core/time';
import { momentOf } from '../admin/administer';
import { releasingOrders } from '../admin/releasingOrders';
import type { Caller, Handler } from '../calls/serve';
import { commit } from '../data/commit';
import { ask } from '../data/database';
import { accounts, alignClaims, ifUnknown } from './claims';
import { makeMailable, offersTo } from './invited';
import { ownUser } from './signIns';

const RECENT = 5 * MINUTE;

/** A token counts whole seconds. */
function checkSignedInSince({ signedInAt }: Caller, moment: number) {
  if (signedInAt + 1000 <= moment) refuse('session.signInAgain');
}

export const choosePassword: Handler<'account.choosePassword'> = async (
  { password },
  caller,
) => {
  const user = await ownUser(caller);
  if (!user?.passwordIssuedAt || !user.active) refuse('session.signInAgain');
  checkSignedInSince(caller, user.passwordIssuedAt);
  if (looksOneTime(password))
    refuse('session.oneTimePassword', { field: 'password' });

  await accounts.updateUser(user.id, { password });
  await commit(user.companyId, draft => {
    if (draft.get('users', user.id).passwordIssuedAt !== user.passwordIssuedAt)
      refuse('session.signInAgain');
    draft.patch('users', user.id, { passwordIssuedAt: null });
  });
  await alignClaims(user.id);
  return null;
};

/** The company keeps the user's record and id, so the address starts afresh under another account. */
export const leave: Handler<'account.leave'> = async (_input, caller) => {
  checkSignedInSince(caller, caller.now - RECENT);
  const { id, companyId, profileId } =
    (await ownUser(caller)) ?? refuse('common.notMember');
  const peers = await ask(companyId, adminQueries.activeOnProfile(profileId));
  await releasingOrders(
    { companyId, userIds: [id] },
    decision =>
      commit(companyId, draft =>
        decision(sceneAs(draft, draft.get('users', id), momentOf(caller))),
      ),
    scene =>
      leaveCompany(
        scene,
        peers.map(peer => peer.id),
      ),
  );
  await accounts.deleteUser(id).catch(ifUnknown);

  const invited = (await offersTo(caller)).length > 0;
  if (invited) await makeMailable(caller.email);
  return { invited };
};
