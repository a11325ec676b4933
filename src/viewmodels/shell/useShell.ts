import { useCallback, useEffect, useMemo, useState } from 'react';
import { formatFor } from '@i18n/format';
import { t } from '@i18n/translate';
import { meets, type Requirement } from '@models/access/permissions';
import { selectMember, selectQueue } from '@store/view';
import {
  useMember,
  useOnline,
  useSession,
  useSignal,
  useStored,
  useWorkspace,
} from '../core/useWorkspace';
import { useFailedFileCount } from '../media/useUnsentFiles';

const CLOCK_TICK_MS = 30_000;

export const useSessionState = () => useSignal(useSession().state);

/** False until the user, their profile and their company are on the device. */
export const useHasMember = () =>
  useStored(state => selectMember(state) !== null);

export function useAdmission() {
  const { actor } = useMember();
  return useCallback(
    ({ permission }: { permission: Requirement }) => meets(actor, permission),
    [actor],
  );
}

export function useCompanyFormat() {
  const { timeZone, currency } = useMember().company;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(clock);
  }, []);
  return useMemo(
    () => formatFor({ timeZone, currency }, now),
    [timeZone, currency, now],
  );
}

export const useHeldCount = () =>
  useStored(state => selectQueue(state).held.flat().length) +
  useFailedFileCount();

/** What the strip above every screen says, if anything. */
export function useSyncBanner() {
  const online = useOnline();
  const waiting = useStored(state => selectQueue(state).waiting.length);
  const held = useHeldCount();
  const profileWaits = useSignal(useWorkspace().profileWaits);
  if (!online)
    return {
      kind: 'offline',
      text: t('sync.banner.offline', { count: waiting }),
    } as const;
  if (held > 0)
    return {
      kind: 'notSynced',
      text: t('sync.banner.held', { count: held }),
    } as const;
  return profileWaits
    ? ({ kind: 'profile', text: t('sync.banner.profile') } as const)
    : null;
}
