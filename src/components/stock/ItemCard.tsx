import { StyleSheet } from 'react-native';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { isLow, lineCost } from '@models/stock/quantities';
import type { StockItem } from '@models/stock/records';
import {
  Badge,
  Card,
  Column,
  Fact,
  FactBox,
  FactGrid,
  palette,
  Row,
  Spacer,
  Tag,
  Text,
} from '@ui';
import type { Look } from '../orders/badges';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';

const looks = {
  ok: { icon: 'confirm', tone: 'green' },
  low: { icon: 'warning', tone: 'amber' },
  out: { icon: 'critical', tone: 'red' },
  none: { icon: 'subtract', tone: 'slate' },
  archived: { icon: 'archive', tone: 'slate' },
} satisfies Record<string, Look>;

function levelOf(item: StockItem) {
  if (item.archived) return 'archived';
  if (isLow(item)) return item.onHand > 0 ? 'low' : 'out';
  return item.onHand > 0 ? 'ok' : 'none';
}

export const levelLook = (item: StockItem) => looks[levelOf(item)];

type Props = Pick<ListCardProps, 'mark'> & { item: StockItem };

const ItemBadges = ({ item, mark }: Props) => (
  <Row wrap>
    <Tag label={item.sku} />
    <SyncBadge mark={mark} />
    <Spacer />
    <Badge {...levelLook(item)} label={t(`stock.level.${levelOf(item)}`)} />
  </Row>
);

export function ItemCard({ item, mark, ...card }: Props & ListCardProps) {
  const format = useFormat();
  return (
    <Card stripe={levelLook(item).tone} {...card}>
      <ItemBadges item={item} mark={mark} />
      <Row>
        <Column grow>
          <Text kind="heading" lines={2}>
            {item.name}
          </Text>
        </Column>
        {item.shelf ? (
          <Text kind="caption" lines={1} style={styles.shelf}>
            {t('stock.onShelf', { shelf: item.shelf })}
          </Text>
        ) : null}
      </Row>
      <FactGrid>
        {(['onHand', 'minLevel'] as const).map(level => (
          <FactBox
            key={level}
            label={t(`stock.fields.${level}`)}
            value={quantityText(item[level], item.unit, format)}
          />
        ))}
      </FactGrid>
    </Card>
  );
}

export function ItemFacts({ item, mark }: Props) {
  const format = useFormat();
  return (
    <Card>
      <ItemBadges item={item} mark={mark} />
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} kind="heading" style={styles.name}>
          {item.name}
        </Text>
        <Text kind="caption">
          {t('stock.item.value', {
            amount: format.money(lineCost(item.onHand, item.unitCost)),
          })}
        </Text>
      </Row>
      <FactGrid>
        <Fact
          icon="stock"
          label={t('stock.fields.onHand')}
          value={quantityText(item.onHand, item.unit, format)}
          color={isLow(item) ? palette.danger : undefined}
        />
        <Fact
          icon="gauge"
          label={t('stock.fields.minLevel')}
          value={quantityText(item.minLevel, item.unit, format)}
        />
        <Fact
          icon="money"
          label={t('stock.fields.unitCost')}
          value={format.money(item.unitCost)}
        />
        <Fact
          icon="location"
          label={t('stock.fields.shelf')}
          value={item.shelf || t('stock.fields.noShelf')}
        />
      </FactGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  shelf: { maxWidth: '40%' },
});
