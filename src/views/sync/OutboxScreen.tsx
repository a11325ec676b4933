import { useState, type ReactNode } from 'react';
import { EventDetails } from '@components/orders/EventTimeline';
import { SyncBadge } from '@components/sync/SyncBadge';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import {
  ButtonRow,
  Card,
  Column,
  Empty,
  Note,
  Row,
  Screen,
  SectionTitle,
  Text,
  Well,
} from '@ui';
import { useAssetWayOn } from '@viewmodels/assets/useAssetWayOn';
import { useChangeWords } from '@viewmodels/sync/useConflict';
import { useHeldChain, useOutbox } from '@viewmodels/sync/useOutbox';
import { UnsentFiles } from '../media/UnsentFiles';
import { HeldConflict, type HeldChain } from './ConflictDialog';

interface CardProps {
  chain: HeldChain;
  reason?: string | null;
  children?: ReactNode;
}

/** The changes to one record that the server does not have. */
function ChainCard({ chain, reason, children }: CardProps) {
  const format = useFormat();
  const wordsOf = useChangeWords();
  const [first] = chain;
  return (
    <Card stripe={first.held ? 'red' : 'slate'}>
      <Row>
        <Column grow>
          <Text kind="heading" lines={2}>
            {first.about || wordsOf(first).title}
          </Text>
        </Column>
        <SyncBadge mark={first.held ? 'held' : 'waiting'} />
      </Row>
      <Note text={reason} />
      {chain.map(entry => {
        const { title, detail } = wordsOf(entry);
        return (
          <Well key={entry.id}>
            <Row align="baseline">
              <Column grow>
                <Text kind="strong">{title}</Text>
              </Column>
              <Text kind="small">{format.stamp(entry.at)}</Text>
            </Row>
            <EventDetails remark={detail} />
          </Well>
        );
      })}
      {children}
    </Card>
  );
}

function HeldCard({ chain }: { chain: HeldChain }) {
  const { reason, mustChoose, retry, handBack, skip, discard } =
    useHeldChain(chain);
  const wayOn = useAssetWayOn(chain);
  const [choosing, setChoosing] = useState(false);
  return (
    <ChainCard chain={chain} reason={reason}>
      <ButtonRow
        actions={[
          { label: t('sync.discard.action'), icon: 'remove', onPress: discard },
          skip && { label: t('sync.skip.action'), icon: 'skip', onPress: skip },
          wayOn ?? {
            label: t('common.retry'),
            icon: 'retry',
            onPress: mustChoose ? () => setChoosing(true) : retry,
          },
          handBack && {
            label: t('sync.handBack'),
            icon: 'send',
            onPress: handBack,
          },
        ]}
      />
      {choosing && (
        <HeldConflict chain={chain} onClose={() => setChoosing(false)} />
      )}
    </ChainCard>
  );
}

export function OutboxScreen() {
  const { waiting, held, empty, sendNow } = useOutbox();
  return (
    <Screen title={t('sync.title')} width="form">
      {empty && (
        <Empty
          icon="synced"
          title={t('sync.empty.title')}
          body={t('sync.empty.body')}
        />
      )}
      {held.map(chain => (
        <HeldCard key={chain[0].id} chain={chain} />
      ))}
      {waiting.length > 0 && (
        <>
          <SectionTitle
            title={t('sync.waitingTitle')}
            action={sendNow && { label: t('sync.sendNow'), onPress: sendNow }}
          />
          {waiting.map(chain => (
            <ChainCard key={chain[0].id} chain={chain} />
          ))}
        </>
      )}
      <UnsentFiles />
    </Screen>
  );
}
