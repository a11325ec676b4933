import { useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { hasLapsed, postOf } from '@models/admin/invitations';
import { adminQueries } from '@models/admin/queries';
import type { Invitation, User } from '@models/admin/records';
import type { Draft } from '@models/changes/draft';
import { searchableText, searchFor } from '@models/core/words';
import { recordAt } from '@store/records';
import { useCall } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useQuery, useTable } from '../core/useRecords';
import { byLabel } from '../core/useSiteChoices';
import { useMember, useStored } from '../core/useWorkspace';
import { announce } from '../core/announce';
import { useInviting } from './useNewUser';

const VIEWS = ['active', 'invited', 'inactive'] as const;

export function markOf(user: User, ownId: string) {
  if (user.id === ownId) return 'you';
  if (!user.active) return user.left ? 'left' : null;
  return user.passwordIssuedAt ? 'oneTime' : null;
}

export function useUsers() {
  const { actor } = useMember();
  const { now, ago } = useFormat();
  const navigate = useNavigate();
  const call = useCall();
  const invite = useInviting();
  const profiles = useTable('profiles');
  const users = useQuery(adminQueries.users());
  const invitations = useQuery(adminQueries.invitations());
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const [text, setText] = useState('');
  const [picked, setPicked] = useState<Invitation | null>(null);

  const tables = useStored(state => state.records);
  const find: Draft['find'] = (collection, id) =>
    recordAt(tables, { collection, id });

  const rowOf = ({ id, name, email, profileId }: User | Invitation) => ({
    id,
    email,
    label: name,
    profileName: profiles[profileId]?.name ?? '',
  });
  const wanted = searchFor(text);
  const found = [
    ...users.records.map(
      user =>
        ({
          ...rowOf(user),
          view: user.active ? 'active' : 'inactive',
          mark: markOf(user, actor.id),
          invitedWhen: null,
          open: () => navigate.to('User', { userId: user.id }),
        }) as const,
    ),
    ...invitations.records.map(
      invitation =>
        ({
          ...rowOf(invitation),
          view: 'invited',
          mark: hasLapsed(invitation, now, find) ? 'lapsed' : null,
          invitedWhen: ago(invitation.invitedAt),
          open: () => setPicked(invitation),
        }) as const,
    ),
  ].filter(row =>
    wanted(searchableText(row.label, row.email, row.profileName)),
  );
  const under = (name: string) => found.filter(row => row.view === name);
  const loadOf = (name: string) =>
    (name === 'invited' ? invitations : users).load;

  return {
    rows: under(view).sort(byLabel),
    load: loadOf(view),
    views: VIEWS.map(value => {
      // Until the server answers, the cache may hold only oneself.
      const count = loadOf(value).live ? ` ${under(value).length}` : '';
      return { value, label: t(`admin.users.views.${value}`) + count };
    }),
    view,
    setView,
    text,
    setText,
    add: () => navigate.to('NewUser'),
    invitation: picked && {
      email: picked.email,
      close: () => setPicked(null),
      resend: async () =>
        announce(await invite({ ...postOf(picked), email: picked.email })),
      withdraw: async () =>
        announce(
          await call('admin.withdrawInvitation', { email: picked.email }),
          t('admin.users.withdrawn'),
        ),
    },
  };
}
