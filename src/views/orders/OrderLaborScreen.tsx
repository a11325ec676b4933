import { useState } from 'react';
import { LaborRows } from '@components/orders/LaborRows';
import { t } from '@i18n/translate';
import { Card, ContextChip, Empty, Fact, FactGrid, Screen } from '@ui';
import { useActions } from '@viewmodels/core/useActions';
import { useVersionedSubmit } from '@viewmodels/core/useCommandForm';
import { useLaborSoFar, useOrder } from '@viewmodels/orders/useOrder';
import { LaborSheet, type LaborSheetProps } from './LaborSheet';

function SavingSheet({
  orderId,
  ...sheet
}: LaborSheetProps & { orderId: string }) {
  const submit = useVersionedSubmit('order.labor', { orderId }, sheet.onClose);
  return (
    <LaborSheet
      {...sheet}
      onSave={edit => submit('order.labor', { orderId, labor: [edit] })}
    />
  );
}

export function OrderLaborScreen({ orderId }: { orderId: string }) {
  const { order, load, context } = useOrder(orderId);
  const labor = order?.labor ?? [];
  const { hours, cost } = useLaborSoFar(labor);
  const { may } = useActions();
  const editable = order !== undefined && may('order.labor', order);
  const [editing, setEditing] = useState<Pick<LaborSheetProps, 'entry'> | null>(
    null,
  );

  return (
    <Screen
      title={t('orders.labor.title')}
      width="form"
      load={load}
      header={context && <ContextChip icon="order" label={context} />}
      actions={[
        editable && {
          label: t('orders.labor.add'),
          icon: 'add',
          onPress: () => setEditing({}),
        },
      ]}
    >
      {labor.length === 0 ? (
        <Empty
          icon="labor"
          title={t('orders.labor.empty.title')}
          body={t('orders.labor.empty.body')}
        />
      ) : (
        <Card>
          <FactGrid>
            <Fact icon="labor" label={t('orders.labor.hours')} value={hours} />
            <Fact icon="money" label={t('orders.labor.cost')} value={cost} />
          </FactGrid>
          <LaborRows
            labor={labor}
            onPress={editable && (entry => setEditing({ entry }))}
          />
        </Card>
      )}
      {editing && (
        <SavingSheet
          orderId={orderId}
          {...editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
