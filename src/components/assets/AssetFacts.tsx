import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { dotted, type Format } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Asset, AssetCard } from '@models/assets/records';
import { Card, Column, Fact, FactGrid, palette, Row, space, Text } from '@ui';
import { SyncBadge } from '../sync/SyncBadge';
import { LifecycleBadge } from './LifecycleBadge';

interface Props extends ComponentProps<typeof SyncBadge> {
  asset: Asset | AssetCard;
  department: string;
  location: string;
  onLocation?: (() => unknown) | false;
}

function stateLine(asset: Asset | AssetCard, format: Format) {
  if (!('standing' in asset)) return asset.category;
  const { lifecycle, standing, openDowntime: open } = asset;
  if (lifecycle === 'retired')
    return t('assets.detail.retiredOn', { when: format.date(standing.at) });
  if (!open) return dotted(asset.category, asset.manufacturer);
  return dotted(
    t('assets.detail.downSince', { when: format.stamp(open.start) }),
    open.orderNumber !== null &&
      t('assets.detail.order', { number: open.orderNumber }),
  );
}

/** The summary card at the head of an asset. */
export function AssetFacts({
  asset,
  department,
  location,
  mark,
  onLocation,
}: Props) {
  const state = stateLine(asset, useFormat());
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="hair" grow>
          <Row wrap>
            <Text kind="title" color={palette.accent} style={styles.tag}>
              {asset.tag}
            </Text>
            <LifecycleBadge lifecycle={asset.lifecycle} />
            <SyncBadge mark={mark} />
          </Row>
          <Text role="heading" aria-level={2} kind="heading">
            {asset.name}
          </Text>
          {state ? (
            <Text kind="caption" lines={2}>
              {state}
            </Text>
          ) : null}
        </Column>
        <View
          accessible
          role="img"
          aria-label={t('assets.detail.qrCode', { tag: asset.tag })}
          style={styles.paper}
        >
          <QRCode
            value={asset.qrCode}
            size={75}
            color={palette.ink}
            backgroundColor={palette.paper}
          />
        </View>
      </Row>
      <FactGrid>
        <Fact
          icon="department"
          label={t('assets.fields.department')}
          value={department}
        />
        <Fact
          icon="location"
          label={t('assets.fields.location')}
          value={location}
          onPress={onLocation}
        />
      </FactGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1 },
  paper: {
    padding: space.xs,
    marginTop: -space.xs,
    marginRight: -space.xs,
    borderRadius: space.xs,
    backgroundColor: palette.paper,
  },
});
