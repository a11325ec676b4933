import { useEffect, useState } from 'react';
import { selectMember } from '@store/view';
import {
  selectDismissed,
  selectOutOfStep,
  selectOwnUser,
} from '@sync/feeds/standing';
import { useSession, useStored, useWorkspace } from '../core/useWorkspace';
import { useStanding } from './useStanding';

const PATIENCE_MS = 10_000;

/** Whether a token's claims still open the company, and what to do when they do not. */
export function useMembership() {
  const { signOut } = useSession();
  const { feeds } = useWorkspace();
  const user = useStored(selectOwnUser);
  const dismissed = useStored(selectDismissed);
  const loaded = useStored(state => selectMember(state) !== null);

  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (loaded) return setOverdue(false);
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [loaded, overdue]);

  // Asking makes the server mend the claims, which the session is waiting for.
  useStanding(useStored(selectOutOfStep) ? 'repeatedly' : 'never');

  const passwordReplaced = Boolean(user?.passwordIssuedAt);
  useEffect(() => {
    if (passwordReplaced) void signOut();
  }, [passwordReplaced, signOut]);

  return {
    dismissed,
    stuck: overdue && !loaded,
    retry() {
      setOverdue(false);
      feeds.restartAll();
    },
  };
}
