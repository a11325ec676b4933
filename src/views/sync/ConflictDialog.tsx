import { EventDetails } from '@components/orders/EventTimeline';
import { t } from '@i18n/translate';
import { Column, Dialog, Text, Well, type DialogProps } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import type { Clash } from '@viewmodels/sync/conflicts';
import {
  useConflictSides,
  useCurrentConflict,
} from '@viewmodels/sync/useConflict';
import { useHeldChain } from '@viewmodels/sync/useOutbox';

function ConflictDialog({
  changes,
  reason,
  ...dialog
}: Pick<DialogProps, 'actions' | 'onClose'> & {
  changes: [Clash, ...Clash[]];
  /** Why they cannot simply be saved again. */
  reason?: string | null;
}) {
  const { title, body, mine, theirs } = useConflictSides(changes);
  return (
    <Dialog icon="conflict" title={title} body={reason ?? body} {...dialog}>
      {theirs.map((change, index) => (
        <Well key={index}>
          <Text kind="overline">{change.by}</Text>
          <Text kind="strong">{change.title}</Text>
          <EventDetails {...change} />
        </Well>
      ))}
      <Well>
        <Text kind="overline">
          {t('sync.conflict.yours', { count: mine.length })}
        </Text>
        {mine.map((change, index) => (
          <Column key={index} gap="none">
            <Text kind="strong">{change.title}</Text>
            <EventDetails remark={change.detail} />
          </Column>
        ))}
      </Well>
    </Dialog>
  );
}

export type HeldChain = Parameters<typeof useHeldChain>[0];

export function HeldConflict({
  chain,
  onClose,
}: {
  chain: HeldChain;
  onClose(): void;
}) {
  const navigate = useNavigate();
  const { reason, mustChoose, retry, handBack, keepTheirs } =
    useHeldChain(chain);
  const review = () => {
    onClose();
    navigate.to('Outbox');
  };
  const actions = mustChoose
    ? [
        { label: t('sync.conflict.keepTheirs'), onPress: keepTheirs },
        { label: t('sync.conflict.useMine'), onPress: retry },
      ]
    : [
        { label: t('sync.review'), onPress: review },
        handBack
          ? { label: t('sync.handBack'), onPress: handBack }
          : { label: t('common.retry'), onPress: retry },
      ];
  return (
    <ConflictDialog
      changes={chain}
      reason={handBack ? reason : null}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function ConflictWatcher() {
  const { inForm, chain, dismiss } = useCurrentConflict();
  if (!inForm)
    return (
      chain && (
        <HeldConflict key={chain[0].id} chain={chain} onClose={dismiss} />
      )
    );
  return (
    <ConflictDialog
      changes={[inForm]}
      onClose={() => inForm.answer('mine')}
      actions={[
        {
          label: t('sync.conflict.keepTheirs'),
          onPress: () => inForm.answer('theirs'),
        },
        {
          label: t('sync.conflict.reviewMine'),
          onPress: () => inForm.answer('mine'),
        },
      ]}
    />
  );
}
