import { useEffect, useState } from 'react';
import { claimsHold } from '@models/access/membership';
import { recordAt } from '@store/records';
import { selectMember } from '@store/view';
import { feedKey } from '@sync/feeds/feed';
import { ownUserFeed } from '@sync/feeds/standing';
import { useSession, useStored, useWorkspace } from '../core/useWorkspace';
import { useStanding } from './useStanding';

const PATIENCE_MS = 10_000;

/** Whether a token's claims still open the company, and what to do when they do not. */
export function useMembership() {
  const { signOut } = useSession();
  const { feeds } = useWorkspace();
  const claims = useStored(state => state.claims);
  const user = useStored(({ records }) =>
    recordAt(records, { collection: 'users', id: claims.userId }),
  );
  const dismissed = useStored(
    state => state.feeds[feedKey(ownUserFeed(claims))] === 'denied',
  );
  const loaded = useStored(state => selectMember(state) !== null);

  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (loaded) return setOverdue(false);
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [loaded, overdue]);

  // Asking makes the server mend the claims, which the session is waiting for.
  const outOfStep =
    dismissed || (user !== undefined && !claimsHold(claims, user));
  useStanding(outOfStep ? 'repeatedly' : 'never');

  const passwordReplaced = Boolean(user?.passwordIssuedAt);
  useEffect(() => {
    if (passwordReplaced) void signOut();
  }, [passwordReplaced, signOut]);

  return {
    dismissed,
    stuck: overdue && !loaded,
    retry() {
      setOverdue(false);
      feeds.all().forEach(feed => feeds.restart(feedKey(feed)));
    },
  };
}
