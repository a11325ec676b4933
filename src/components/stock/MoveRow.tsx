import { StyleSheet, View } from 'react-native';
import { bareQuantity, moveWords, signedQuantity } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { StockMove } from '@models/stock/records';
import { Column, ListRow, space, Text, tones, Well } from '@ui';
import type { Look } from '../orders/badges';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';

const looks: Record<StockMove['kind'], Look> = {
  receipt: { icon: 'receipt', tone: 'green' },
  issue: { icon: 'issue', tone: 'blue' },
  return: { icon: 'giveBack', tone: 'violet' },
  count: { icon: 'count', tone: 'slate' },
  correction: { icon: 'count', tone: 'amber' },
  revaluation: { icon: 'money', tone: 'slate' },
};

interface Props extends Pick<ListCardProps, 'mark'> {
  move: StockMove;
  onPress: (() => void) | false;
}

/** A ledger entry, with the balance that it left. */
export function MoveRow({ move, mark, onPress }: Props) {
  const format = useFormat();
  const { title, byline, remark } = moveWords(move, format);
  return (
    <View>
      <ListRow
        {...looks[move.kind]}
        title={title}
        detail={byline}
        onPress={onPress}
        tools={
          <Column gap="none" align="flex-end" style={styles.figures}>
            <Text
              kind="heading"
              color={move.qty > 0 ? tones.green.text : undefined}
            >
              {signedQuantity(move.qty, format)}
            </Text>
            <Text kind="small">
              {t('stock.ledger.balance', {
                quantity: bareQuantity(move.balance, format),
              })}
            </Text>
            <SyncBadge mark={mark} />
          </Column>
        }
      />
      {remark ? (
        <View style={styles.remark}>
          <Well>
            <Text kind="caption">{remark}</Text>
          </Well>
        </View>
      ) : null}
    </View>
  );
}

const ICON_WIDTH = 42;

const styles = StyleSheet.create({
  remark: { marginLeft: ICON_WIDTH + space.md, marginBottom: space.sm },
  figures: { marginLeft: space.sm, paddingVertical: space.xs },
});
