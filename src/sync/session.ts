import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { call } from '@services/firebase/call';
import {
  leaveAccount,
  refreshToken,
  watchAccount,
  type Account,
} from '@services/session/account';
import type { AreaSync, Device, Workspace } from './context';
import { selectOutOfStep } from './feeds/standing';
import { badMoment } from './profileChange';
import { startPump } from './pump';
import { signal } from './signal';
import { openWorkspace } from './workspace';

export type SessionState =
  | { phase: 'opening' | 'signedOut' }
  | { phase: 'failed'; cause: unknown }
  /** Signed in, but in no company. */
  | { phase: 'outside'; account: Account }
  | { phase: 'inside'; account: Account; workspace: Workspace };

const LAST_ACCOUNT = 'account';

/** Renews the token for as long as the live user disagrees with its claims. */
function followMembership({ store, backend }: Workspace) {
  const outOfStep = () => selectOutOfStep(store.getState());
  // The server sets claims a moment after it saves the user, so one renewal may be too early.
  const renewal = startPump(async () => {
    if (!outOfStep()) return 'empty';
    await refreshToken(backend);
    return 'stalled';
  });
  let was = false;
  function check() {
    const is = outOfStep();
    if (is && !was) void renewal.nudge();
    was = is;
  }
  check();
  const unsubscribe = store.subscribe(check);
  return () => {
    unsubscribe();
    renewal.stop();
  };
}

/** Follows who is signed in, and opens and closes their workspace. */
export function startSession(device: Device, areas: AreaSync[]) {
  const { backend, storage } = device;
  const bad = badMoment(device);
  const state = signal<SessionState>({ phase: 'opening' });
  const turn = new Mutex();
  let stopFollowing = () => {};
  let putOff: Account | null = null;

  async function become(heard: Account | null) {
    putOff = null;
    const current = state.get();
    const known =
      'account' in current && current.account.userId === heard?.userId
        ? current.account
        : null;
    const account = heard && {
      ...heard,
      claims:
        heard.claims === undefined ? (known?.claims ?? null) : heard.claims,
    };
    if (known && JSON.stringify(known) === JSON.stringify(account)) return;

    if (current.phase === 'inside') {
      const stays =
        known !== null &&
        known.claims?.companyId === account?.claims?.companyId;
      if (stays && bad.get()) {
        putOff = account;
        return;
      }
      state.set({ phase: 'opening' });
      stopFollowing();
      await current.workspace.close(stays ? 'renew' : 'wipe');
    }
    if (!account) {
      await storage.removeItem(LAST_ACCOUNT).catch(noop);
      return state.set({ phase: 'signedOut' });
    }
    await storage.setItem(LAST_ACCOUNT, JSON.stringify(account));
    if (!account.claims) return state.set({ phase: 'outside', account });

    const workspace = await openWorkspace(device, account.claims, areas);
    stopFollowing = followMembership(workspace);
    state.set({ phase: 'inside', account, workspace });
  }

  const inTurn = (work: () => Promise<void>) =>
    turn
      .runExclusive(work)
      .catch((cause: unknown) => state.set({ phase: 'failed', cause }));

  // Firebase Auth asks the network before it says who is signed in, which a weak signal drags out.
  void inTurn(async () => {
    const last = await storage.getItem(LAST_ACCOUNT);
    if (last) await become(JSON.parse(last) as Account);
  });
  // Firebase does not tell our server of a new password, so each new token makes it look.
  const passwordCheck = startPump(async () =>
    !backend.auth.currentUser ||
    (await call(backend, 'account.endOldSignIns', {})).ok
      ? 'empty'
      : 'stalled',
  );
  const stopWatching = watchAccount(backend, account => {
    void inTurn(() => become(account));
    if (account && account.claims !== null) void passwordCheck.nudge();
  });
  const stopAwaiting = bad.subscribe(
    () =>
      void inTurn(async () => {
        if (putOff) await become(putOff);
      }),
  );

  return {
    device,
    state,
    signOut: () => leaveAccount(backend),
    stop() {
      stopWatching();
      stopAwaiting();
      passwordCheck.stop();
      return inTurn(async () => {
        const current = state.get();
        stopFollowing();
        if (current.phase === 'inside') await current.workspace.close('keep');
      });
    },
  };
}

export type Session = ReturnType<typeof startSession>;
