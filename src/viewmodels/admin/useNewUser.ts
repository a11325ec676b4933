import { useState } from 'react';
import { z } from 'zod';
import { t } from '@i18n/translate';
import type { IssuedLogin } from '@models/admin/calls';
import { emailField, postSchema } from '@models/admin/fields';
import type { Post } from '@models/admin/records';
import type { Result } from '@models/changes/refusal';
import { sendResetLink } from '@services/session/account';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useSession } from '../core/useWorkspace';

/** Saves an invitation, then has Firebase mail its link, which only a client can ask for. */
export function useInviting() {
  const { backend } = useSession().device;
  const call = useCall();
  return async (offer: Post & { email: string }) => {
    const saved = await call('admin.invite', offer);
    if (!saved.ok) return saved;
    const mailed = await sendResetLink(backend, offer.email);
    if (mailed.ok) toast(t('admin.users.invited', { email: offer.email }));
    else toast(t('admin.users.mailFailed'), { tone: 'red' });
    return saved;
  };
}

export function useNewUser() {
  const navigate = useNavigate();
  const call = useCall();
  const invite = useInviting();
  const loginId = useNewId();
  const [way, setWay] = useState<'email' | 'login'>('email');
  const [issued, setIssued] = useState<IssuedLogin | null>(null);
  const finish = navigate.back;
  const form = useEntryForm({
    schema: postSchema.extend({
      email: way === 'email' ? emailField : z.string(),
    }),
    initial: {
      name: '',
      email: '',
      profileId: null,
      departmentIds: [],
      laborRate: null,
    },
    send: ({ email, ...post }): Promise<Result<IssuedLogin | null>> =>
      way === 'email'
        ? invite({ ...post, email })
        : call('admin.createLogin', { ...post, loginId }),
    onDone: login => (login ? setIssued(login) : finish()),
  });
  useLeaveGuard(form);
  return { form, way, setWay, issued, finish };
}
