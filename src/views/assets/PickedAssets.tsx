import { useState } from 'react';
import { AssetsSheet } from '@components/assets/AssetsSheet';
import { t } from '@i18n/translate';
import { Button, Card, IconButton, ListRow, Row } from '@ui';
import type { Transferring } from '@viewmodels/assets/useTransfer';
import { useAssetsByPlace } from '@viewmodels/assets/usePlaceNames';

/** A long batch folds, so that the destination stays within reach. */
const FOLDED_ROWS = 4;

const Chooser = (props: Transferring['choosing'] & { onClose(): void }) => (
  <AssetsSheet {...props} choices={useAssetsByPlace()} />
);

/** The assets to move, and the ways to add more. */
export function PickedAssets({
  picked,
  choosing,
  onScan,
}: Pick<Transferring, 'picked' | 'choosing'> & { onScan(): void }) {
  const [browsing, setBrowsing] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const shown = picked.filter(
    (asset, index) =>
      unfolded || asset.warned || index >= picked.length - FOLDED_ROWS,
  );
  const browse = () => setBrowsing(true);
  return (
    <Card rows>
      {shown.map(({ id, tag, title, detail, warned, remove }) => (
        <ListRow
          key={id}
          icon={warned ? 'warning' : 'asset'}
          tone={warned ? 'amber' : undefined}
          title={title}
          detail={detail}
          tools={
            <IconButton
              icon="dismiss"
              label={t('assets.moving.leaveOut', { tag })}
              onPress={remove}
            />
          }
        />
      ))}
      {picked.length === 0 ? (
        <>
          <ListRow
            icon="scan"
            title={t('assets.moving.scanFirst')}
            detail={t('assets.moving.scanHint')}
            onPress={onScan}
          />
          <ListRow
            icon="select"
            title={t('assets.moving.choose')}
            detail={t('assets.moving.chooseHint')}
            onPress={browse}
          />
        </>
      ) : (
        <Row wrap justify="space-between">
          <Button
            kind="plain"
            icon="add"
            label={t('assets.moving.choose')}
            onPress={browse}
          />
          {shown.length < picked.length && (
            <Button
              kind="plain"
              label={t('assets.moving.showAll', { count: picked.length })}
              onPress={() => setUnfolded(true)}
            />
          )}
        </Row>
      )}
      {browsing && <Chooser {...choosing} onClose={() => setBrowsing(false)} />}
    </Card>
  );
}
