import { ShowMore } from '@components/ShowMore';
import { MoveRow } from '@components/stock/MoveRow';
import { t } from '@i18n/translate';
import { Column, Loaded, Text } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import type { ItemLedger } from '@viewmodels/stock/useItem';

export function LedgerCard({ ledger }: { ledger: ItemLedger }) {
  const marks = useSyncMarks();
  return (
    <TotalCard title={t('stock.ledger.title')}>
      <Loaded load={ledger.load}>
        <Column gap="none">
          {ledger.records.map(move => (
            <MoveRow
              key={move.id}
              move={move}
              mark={marks('stockMoves', move.id)}
              onPress={ledger.opener(move)}
            />
          ))}
          {ledger.records.length === 0 && (
            <Text kind="note">{t('stock.ledger.empty')}</Text>
          )}
        </Column>
        <ShowMore {...ledger} />
      </Loaded>
    </TotalCard>
  );
}
