import { capitalised } from '@i18n/format';
import { bareQuantity, moveWords, signedQuantity } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { StockMove } from '@models/stock/records';
import { Column, ListRow, Text, tones } from '@ui';
import type { Look } from '../orders/badges';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';

const looks: Record<StockMove['kind'], Look> = {
  receipt: { icon: 'receipt', tone: 'green' },
  issue: { icon: 'issue', tone: 'blue' },
  return: { icon: 'giveBack', tone: 'violet' },
  count: { icon: 'count', tone: 'slate' },
  revaluation: { icon: 'money', tone: 'slate' },
};

interface Props extends Pick<ListCardProps, 'mark'> {
  move: StockMove;
  onPress: (() => void) | false;
}

/** A ledger entry, with the balance that it left. */
export function MoveRow({ move, mark, onPress }: Props) {
  const format = useFormat();
  const { title, detail } = moveWords(move, format);
  return (
    <ListRow
      {...looks[move.kind]}
      title={title}
      detail={capitalised(detail)}
      onPress={onPress}
      tools={
        <Column gap="none" align="flex-end">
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
  );
}
