import { useState } from 'react';
import { SyncBadge } from '@components/sync/SyncBadge';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import {
  ButtonRow,
  Card,
  Column,
  Empty,
  ListRow,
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

function HeldCard({ chain }: { chain: HeldChain }) {
  const format = useFormat();
  const wordsOf = useChangeWords();
  const { reason, mustChoose, retry, handBack, skip, discard } =
    useHeldChain(chain);
  const wayOn = useAssetWayOn(chain);
  const [choosing, setChoosing] = useState(false);
  return (
    <Card stripe="red">
      <Row>
        <Column grow>
          <Text kind="heading">
            {chain[0].about || wordsOf(chain[0]).title}
          </Text>
        </Column>
        <SyncBadge mark="held" />
      </Row>
      <Note text={reason} />
      {chain.map(entry => {
        const { title, detail } = wordsOf(entry);
        return (
          <Well key={entry.id}>
            <Text kind="overline">{format.stamp(entry.at)}</Text>
            <Text kind="strong">{title}</Text>
            {detail ? (
              <Text kind="note" selectable>
                {detail}
              </Text>
            ) : null}
          </Well>
        );
      })}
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
    </Card>
  );
}

export function OutboxScreen() {
  const format = useFormat();
  const wordsOf = useChangeWords();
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
          <Card rows>
            {waiting.map(entry => {
              const { title, detail } = wordsOf(entry);
              return (
                <ListRow
                  key={entry.id}
                  icon="waiting"
                  title={dotted(title, entry.about)}
                  detail={dotted(format.stamp(entry.at), detail)}
                />
              );
            })}
          </Card>
        </>
      )}
      <UnsentFiles />
    </Screen>
  );
}
