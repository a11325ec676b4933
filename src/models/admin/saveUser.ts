import type { Draft } from '../changes/draft';
import type { User } from './records';

/** Saves a user with the copy that colleagues read, which has no e-mail or rate. */
export function saveUser(draft: Draft, user: User) {
  const { name, profileId, departmentIds, active } = user;
  draft.save('users', user);
  draft.patch('colleagues', user.id, {
    name,
    profileId,
    departmentIds,
    active,
  });
}
