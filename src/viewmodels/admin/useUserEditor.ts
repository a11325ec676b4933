import { useState } from 'react';
import { t } from '@i18n/translate';
import { covers } from '@models/admin/authority';
import type { IssuedLogin } from '@models/admin/calls';
import { postSchema } from '@models/admin/fields';
import { postOf } from '@models/admin/invitations';
import { isGeneratedLogin } from '@models/admin/logins';
import type { User } from '@models/admin/records';
import { changedFields } from '@models/core/changedFields';
import { confirm } from '@ui/overlays/confirm';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { announce } from '../core/announce';
import { markOf } from './useUsers';

export function useUserEditor(user: User) {
  const { actor, profile: rank } = useMember();
  const navigate = useNavigate();
  const call = useCall();
  const profile = useTable('profiles')[user.profileId];
  const [opened] = useState(() => postOf(user));
  const [issued, setIssued] = useState<IssuedLogin | null>(null);
  const { id: userId, name } = user;
  const isSelf = userId === actor.id;

  const form = useEntryForm({
    schema: postSchema,
    initial: opened,
    send: post =>
      call('admin.editUser', { ...changedFields(post, opened), userId }),
    onDone(_answer, post) {
      toast(t('admin.users.saved', { name: post.name }));
      navigate.back();
    },
  });
  useLeaveGuard(form);

  const setActive = async (active: boolean) =>
    announce(
      await call('admin.editUser', { userId, active }),
      t(active ? 'admin.users.restored' : 'admin.users.deactivated', { name }),
    );

  async function deactivate() {
    const sure = await confirm({
      title: t('admin.users.deactivateTitle', { name }),
      body: t('admin.users.deactivateBody'),
      yes: t('admin.users.deactivate'),
      icon: 'deactivate',
      danger: true,
    });
    if (sure) await setActive(false);
  }

  async function renewPassword() {
    const sure = await confirm({
      title: t('admin.login.renewTitle', { name }),
      body: t('admin.login.renewBody'),
      yes: t('admin.login.renew'),
      icon: 'key',
    });
    if (!sure) return;
    const result = await call('admin.issuePassword', { userId });
    if (result.ok) setIssued(result.value);
    else announce(result);
  }

  return {
    form,
    isSelf,
    facts: {
      user,
      profileName: profile?.name ?? '',
      mark: markOf(user, actor.id),
    } as const,
    withinReach: !profile || covers(rank, profile),
    issued,
    forgetIssued: () => setIssued(null),
    deactivate: user.active && !isSelf && deactivate,
    renewPassword: !isSelf && isGeneratedLogin(user.email) && renewPassword,
    restore: !user.active && !user.left && (() => setActive(true)),
  };
}
