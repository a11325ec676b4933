import { Fragment } from 'react';
import { Outcome } from '@components/assets/Outcome';
import { t } from '@i18n/translate';
import { Badge, Button, Card, Column, Divider, Row, Screen, Text } from '@ui';
import { useBatchResults } from '@viewmodels/assets/useBatchResults';
import type { Batch } from '@viewmodels/assets/useTransfer';
import { useNavigate } from '@viewmodels/core/useNavigate';

const looks = {
  done: { icon: 'confirm', tone: 'green' },
  waiting: { icon: 'waiting', tone: 'slate' },
  refused: { icon: 'warning', tone: 'red' },
} as const;

/** What became of each asset of a batch. */
export function BatchResults({
  batch,
  onTryAgain,
}: {
  batch: Batch;
  onTryAgain(assetIds: string[]): void;
}) {
  const navigate = useNavigate();
  const { title, state, summary, rows, anyHeld, leftIds } =
    useBatchResults(batch);
  const words = {
    done: t(`assets.moving.${batch.mode}.result`),
    waiting: t('sync.waiting'),
    refused: t('assets.moving.results.notMoved'),
  };
  return (
    <Screen
      title={t(`assets.moving.${batch.mode}.title`)}
      width="form"

      actions={[
        anyHeld
          ? { label: t('sync.review'), onPress: () => navigate.to('Outbox') }
          : leftIds.length > 0 && {
              label: t('assets.moving.results.tryAgain', {
                count: leftIds.length,
              }),
              onPress: () => onTryAgain(leftIds),
            },
        { label: t('common.done'), icon: 'confirm', onPress: navigate.back },
      ]}
    >
      <Card>
        <Outcome {...looks[state]} title={summary} detail={title} />
        {rows.map(row => (
          <Fragment key={row.id}>
            <Divider />
            <Column gap="hair" role="group" aria-label={row.title}>
              <Row>
                <Column grow>
                  <Text kind="strong">{row.title}</Text>
                </Column>
                <Badge {...looks[row.state]} label={words[row.state]} />
              </Row>
              <Text kind="caption">{row.detail}</Text>
            </Column>
          </Fragment>
        ))}
      </Card>
      <Button
        kind="plain"
        icon="history"
        label={t('assets.moving.results.seeLog')}
        onPress={() => navigate.replace('Transfers')}
      />
    </Screen>
  );
}
