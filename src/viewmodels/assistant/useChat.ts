import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import { LONGEST_MESSAGE } from '@models/assistant/calls';
import { assistantQueries } from '@models/assistant/queries';
import type { DraftSite, Source } from '@models/assistant/records';
import type { Refusal } from '@models/changes/refusal';
import { limits } from '@models/core/fields';
import type { Routes } from '@navigation/params';
import { newId } from '@services/device/ids';
import { recordsArrived } from '@store/records';
import { useCountAsUnsaved } from '@ui/overlays/confirmLeaving';
import { useCall } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { usePagedQuery } from '../core/usePagedQuery';
import { useTable } from '../core/useRecords';
import { useMember, useOnline, useWorkspace } from '../core/useWorkspace';
import { useChatSubject } from './useChatSubject';

interface Sending {
  messageId: string;
  text: string;
  subjectId: string | undefined;
  problem?: string;
}

const problemText = (refusal: Refusal) =>
  refusal.code === 'common.timeout' || refusal.code === 'common.unreachable'
    ? t('assistant.unavailable')
    : refusalText(refusal);

export function useChat({ orderId, assetId }: Routes['Assistant']) {
  const { actor } = useMember();
  const { store } = useWorkspace();
  const call = useCall();
  const navigate = useNavigate();
  const online = useOnline();
  const requests = useTable('requests');
  const { subject, starters } = useChatSubject({ orderId, assetId });
  const { records, ...paging } = usePagedQuery(assistantQueries.chat(actor.id));

  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<Sending | null>(null);
  const [picks, setPicks] = useState<Record<string, DraftSite>>({});
  const [spokenOf, setSpokenOf] = useState<string>();
  const subjectId = orderId ?? assetId;
  const fresh = subjectId !== spokenOf;

  useEffect(() => {
    if (online) void call('assistant.prepare', {});
  }, [call, online]);

  // A reply that comes after its call timed out still arrives through the listener.
  const sending =
    sent && !records.some(({ id }) => id.endsWith(sent.messageId))
      ? sent
      : null;
  useEffect(() => {
    if (sent && !sending) setSpokenOf(sent.subjectId);
  }, [sent, sending]);
  const busy = sending !== null && !sending.problem;
  const tooLong = typed.trim().length > LONGEST_MESSAGE;
  const [last] = records;
  useCountAsUnsaved(
    (useIsFocused() && sending !== null) || typed.trim() !== '',
  );

  async function say(text: string, messageId = newId()) {
    if (busy || !online) return;
    setSent({ messageId, text, subjectId });
    const card = records.find(({ draftRequest }) => draftRequest);
    const result = await call('assistant.say', {
      messageId,
      text,
      orderId,
      assetId,
      fresh,
      confirmedId: requests[card?.draftRequest?.requestId ?? '']?.id,
      picked: card &&
        picks[card.id] && { ...picks[card.id], messageId: card.id },
    });
    if (!result.ok) {
      const problem = problemText(result.refusal);
      return setSent(now =>
        now?.messageId === messageId ? { ...now, problem } : now,
      );
    }

    const { said, reply } = result.value;
    store.dispatch(recordsArrived('chatMessages', [said, reply]));
  }

  const formFor = (text: string) =>
    navigate.mayOpen('NewRequest') && {
      label: t('assistant.openForm'),
      onPress: () =>
        navigate.to('NewRequest', {
          assetId,
          title: text.slice(0, limits.title),
          description: text.length > limits.title ? text : undefined,
        }),
    };

  const openers: Record<Source['kind'], (source: Source) => unknown> = {
    order: ({ id }) => navigate.to('Order', { orderId: id }),
    request: ({ id }) => navigate.to('Request', { requestId: id }),
    asset: ({ id }) => navigate.to('Asset', { assetId: id }),
    item: ({ id }) => navigate.to('StockItem', { itemId: id }),
    plan: ({ id }) => navigate.to('Plan', { planId: id }),
    guide: ({ label: title }) =>
      say(t('assistant.says.replies.allSteps', { title })),
  };

  // A warning just given stands above the thread, where it cannot scroll away.
  const pinned = sent && last;

  // A draft shows once, on the latest message that changed it.
  const shown = new Set<string>();
  const messages = records.map(message => {
    const draft = message.draftRequest;
    const shows = draft && !shown.has(draft.requestId) && !draft.discarded;
    if (draft) shown.add(draft.requestId);
    return {
      message: message === pinned ? { ...message, warning: null } : message,
      draft: shows ? { ...draft, ...picks[message.id] } : null,
    };
  });

  const settled = requests[last?.draftRequest?.requestId ?? ''] !== undefined;
  const prompt = sending || settled || fresh || !online ? undefined : last;
  const opening = !sending && online && (fresh || !last || !sent);
  return {
    ...paging,
    subject,
    messages: messages.reverse(),
    lastId: sending?.messageId ?? last?.id,
    warning: pinned?.warning,
    followUp: prompt?.followUp,
    replies: prompt?.replies?.length ? prompt.replies : opening ? starters : [],
    sending: sending && {
      ...sending,
      form: formFor(sending.text),
      retry: () => say(sending.text, sending.messageId),
    },
    offline: !online && { form: formFor(typed.trim()) },
    composer: {
      value: typed,
      disabled: busy || tooLong || !online,
      error: tooLong
        ? t('common.field.tooBig', {
            context: 'string',
            limit: LONGEST_MESSAGE,
          })
        : undefined,
      onChange: setTyped,
      onSend() {
        setTyped('');
        return say(typed.trim());
      },
    },
    say: (text: string) => say(text),
    openSource: (source: Source) => openers[source.kind](source),
    pick(messageId: string, site: DraftSite) {
      setPicks({ ...picks, [messageId]: site });
      // If this is lost, the next message carries the choice.
      void call('assistant.choose', { ...site, messageId });
    },
  };
}
