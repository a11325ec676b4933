import { useEffect, useState } from 'react';
import { refusalText } from '@i18n/translate';
import type { Standing } from '@models/session/calls';
import { call } from '@services/firebase/call';
import { refreshToken } from '@services/session/account';
import { startPump } from '@sync/pump';
import { useOnline, useSession, useSignal } from '../core/useWorkspace';

/** The signed-in account, in a company or not. */
export function useSignedIn() {
  const state = useSignal(useSession().state);
  return 'account' in state ? state.account : null;
}

/** Where the account stands with the server. Without claims it can listen to nothing, so waiting means asking again. */
export function useStanding(asking: 'never' | 'once' | 'repeatedly') {
  const { backend } = useSession().device;
  const online = useOnline();
  const [standing, setStanding] = useState<Standing | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [round, setRound] = useState(0);

  useEffect(() => {
    if (asking === 'never') return;
    const pump = startPump(async () => {
      const result = await call(backend, 'account.standing', {});
      setProblem(result.ok ? null : refusalText(result.refusal));
      if (!result.ok) return 'stalled';
      setStanding(result.value);
      if (asking === 'once') return 'empty';
      if (result.value.status === 'member') await refreshToken(backend);
      return 'stalled';
    });
    void pump.nudge();
    return pump.stop;
  }, [asking, backend, online, round]);

  return { standing, problem, askAgain: () => setRound(last => last + 1) };
}
