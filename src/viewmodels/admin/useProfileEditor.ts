import { intersection } from 'es-toolkit';
import { useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import type { Permission } from '@models/access/permissions';
import { profileSchema } from '@models/admin/calls';
import { toggled } from '@models/admin/permissionNeeds';
import { objectionToEditing } from '@models/admin/profiles';
import { familyOf, lossesFrom } from '@models/admin/profileTree';
import type { Profile } from '@models/admin/records';
import { confirm } from '@ui/overlays/confirm';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useMember } from '../core/useWorkspace';
import { announce } from '../core/announce';
import { permissionGroups, permissionWords } from './permissionGroups';
import { useProfiles } from './useProfiles';

/** Edits a profile, or with none makes one under the user's own. */
export function useProfileEditor(profile: Profile | undefined) {
  const { profile: rank } = useMember();
  const navigate = useNavigate();
  const call = useCall();
  const tree = useProfiles();
  const newId = useNewId();
  const [previewing, setPreviewing] = useState(false);
  const [taps, setTaps] = useState<[Permission, boolean][]>([]);
  const profileId = profile?.id ?? newId;
  const saved = profile?.permissions ?? [];

  // Taps are replayed over the live profile, so what another admin saves meanwhile shows here and is kept.
  const wished = taps.reduce(
    (list, [permission, on]) => toggled(list, permission, on),
    saved,
  );
  const parentAt = (id?: string | null) =>
    tree.records.find(other => other.id === id);
  const heldUnder = (id?: string | null) =>
    intersection(wished, parentAt(id)?.permissions ?? wished);

  const form = useEntryForm({
    schema: profileSchema.pick({ name: true, parentId: true }),
    initial: {
      name: profile?.name ?? '',
      parentId: profile ? profile.parentId : rank.id,
    },
    send: values =>
      call('admin.saveProfile', {
        ...values,
        profileId,
        permissions: heldUnder(values.parentId),
        seenPermissions: saved,
      }),
    onDone(_answer, { name }) {
      toast(t('admin.profiles.saved', { name }));
      navigate.back();
    },
  });
  useLeaveGuard({
    dirty: form.dirty || taps.length > 0,
    isSaved: form.isSaved,
  });

  async function remove() {
    const name = profile?.name;
    const sure = await confirm({
      title: t('admin.profiles.deleteTitle', { name }),
      yes: t('admin.profiles.delete'),
      danger: true,
    });
    const done = t('admin.profiles.deleted', { name });
    if (
      sure &&
      announce(await call('admin.deleteProfile', { profileId }), done)
    )
      navigate.back();
  }

  const held = heldUnder(form.values.parentId);
  const family = familyOf(tree.records, profileId);
  const losses = lossesFrom(tree.records, { id: profileId, permissions: held });
  const objection = profile && objectionToEditing(rank, profile);
  return {
    form,
    lockedBecause: objection && refusalText({ code: objection }),
    parents: tree.branches
      .filter(branch => !family.includes(branch.profile))
      .map(({ profile: { id, name } }) => ({ value: id, label: name })),
    groups: permissionGroups(held, {
      parent: parentAt(form.values.parentId),
      rank,
    }),
    toggle: (permission: Permission, on: boolean) =>
      setTaps(earlier => [...earlier, [permission, on]]),
    save: () => (losses.length > 0 ? setPreviewing(true) : form.submit()),
    remove: profile && !objection && remove,
    preview: previewing &&
      losses.length > 0 && {
        releasesOrders: losses.some(({ lost }) => lost.includes('order.work')),
        losses: losses.map(({ profile: { id, name }, lost }) => ({
          id,
          name,
          users: tree.usersOn(id),
          lost: permissionWords(...lost),
        })),
        cancel: () => setPreviewing(false),
        confirm: () => form.submit().finally(() => setPreviewing(false)),
      },
  };
}
