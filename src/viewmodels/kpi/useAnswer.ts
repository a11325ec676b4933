import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { refusalText } from '@i18n/translate';
import type { CallAnswer, CallInput } from '@models/calls/catalogue';
import type { Result } from '@models/changes/refusal';
import type { kpiCalls } from '@models/kpi/calls';
import { selectQueue } from '@store/view';
import type { Load } from '@ui/states';
import { useCall } from '../core/useActions';
import { useOnline, useStored } from '../core/useWorkspace';

/**
 * Asks the server for figures, and again whenever the screen is returned to, the connection comes
 * back or this device's changes have been sent. An answer stays up while `subject` is the same.
 */
export function useAnswer<Name extends keyof typeof kpiCalls>(
  name: Name,
  input: CallInput<Name> | null,
  subject: unknown = input,
) {
  const call = useCall();
  const online = useOnline();
  const focused = useIsFocused();
  const sending = useStored(state => selectQueue(state).waiting.length > 0);
  const [refreshes, setRefreshes] = useState(0);
  const [heard, setHeard] = useState<{
    topic: string;
    occasion: string;
    result: Result<CallAnswer<Name>>;
  }>();

  const topic = JSON.stringify(subject);
  const question = input && online && focused ? JSON.stringify(input) : null;
  const occasion = JSON.stringify([question, sending, refreshes]);
  useEffect(() => {
    let wanted = true;
    async function ask(asked: CallInput<Name>) {
      const result = await call(name, asked);
      if (!wanted) return;
      setHeard({ topic, occasion, result });
      if (result.ok && result.value === null) await ask(asked);
    }
    if (question) void ask(JSON.parse(question) as CallInput<Name>);
    return () => {
      wanted = false;
      setHeard(last => last && { ...last, occasion: '' });
    };
  }, [call, name, occasion, question, topic]);

  const result = heard?.topic === topic ? heard.result : null;
  const pending = heard?.occasion !== occasion;
  const answer = online && result?.ok ? result.value : null;
  const refusal = result && !result.ok && !pending ? result.refusal : null;
  const load: Load = {
    status: !online
      ? 'offline'
      : refusal
        ? 'failed'
        : answer
          ? 'ready'
          : 'loading',
    retry: () => setRefreshes(count => count + 1),
  };
  return {
    answer,
    load,
    pending,
    problem: refusal && refusalText(refusal),
    catchingUp: result?.ok === true && result.value === null,
  };
}

export type Asking = Omit<ReturnType<typeof useAnswer>, 'answer'>;
