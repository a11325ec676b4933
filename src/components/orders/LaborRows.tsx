import { capitalised } from '@i18n/format';
import { hoursText, spanText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { laborTotals } from '@models/orders/labor';
import type { LaborEntry } from '@models/orders/terms';
import { Avatar, Column, ListRow, palette, Text } from '@ui';

export function LaborRows({
  labor,
  onPress,
}: {
  labor: readonly LaborEntry[];
  onPress?: ((entry: LaborEntry) => void) | false;
}) {
  const format = useFormat();
  return (
    <Column gap="none">
      {labor.map(entry => {
        const { laborHours, laborCost } = laborTotals([entry], format.now);
        return (
          <ListRow
            key={entry.id}
            lead={<Avatar name={entry.userName} size={40} />}
            title={entry.userName}
            detail={[
              capitalised(spanText(entry, format)),
              t('orders.labor.rate', { rate: format.money(entry.rate) }),
            ].join('\n')}
            onPress={onPress && (() => onPress(entry))}
            aside={
              <Column gap="none" align="flex-end">
                <Text
                  kind="strong"
                  color={entry.end === null ? palette.accent : undefined}
                >
                  {hoursText(laborHours)}
                </Text>
                <Text kind="small">{format.money(laborCost)}</Text>
              </Column>
            }
          />
        );
      })}
    </Column>
  );
}
