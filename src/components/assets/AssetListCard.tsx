import { StyleSheet } from 'react-native';
import { dotted } from '@i18n/format';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import type { AssetCard } from '@models/assets/records';
import {
  Card,
  corner,
  Icon,
  palette,
  Row,
  Spacer,
  Tag,
  Text,
  Touch,
} from '@ui';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';
import { LifecycleBadge, lifecycleLooks } from './LifecycleBadge';

interface Props extends ListCardProps {
  asset: AssetCard;
  department: string;
  location: string;
  /** Given, the card is a checkbox. */
  ticked?: boolean;
}

export function AssetListCard({
  asset,
  department,
  location,
  mark,
  selected,
  ticked,
  onPress,
}: Props) {
  const count = asset.openOrderIds.length;
  const ticking = ticked !== undefined;
  const card = (
    <Card
      stripe={lifecycleLooks[asset.lifecycle].tone}
      selected={ticked ?? selected}
      onPress={ticking ? undefined : onPress}
      style={styles.card}
    >
      <Row>
        {ticking && (
          <Icon
            name={ticked ? 'ticked' : 'unticked'}
            size={24}
            color={ticked ? palette.accent : palette.muted}
          />
        )}
        <Tag label={asset.tag} />
        <SyncBadge mark={mark} />
        <Spacer />
        <LifecycleBadge lifecycle={asset.lifecycle} />
      </Row>
      <Text kind="heading" lines={2}>
        {asset.name}
      </Text>
      <Text kind="caption" lines={2}>
        {dotted(
          department,
          location,
          count > 0 && t('assets.openOrders', { count }),
        )}
      </Text>
    </Card>
  );
  if (!ticking) return card;
  return (
    <Touch
      role="checkbox"
      aria-checked={ticked}
      aria-label={taggedName(asset)}
      onPress={onPress}
      style={styles.frame}
    >
      {card}
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  frame: { borderRadius: corner.xl },
});
