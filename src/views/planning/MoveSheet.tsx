import { StatusBadge } from '@components/orders/badges';
import { dotted } from '@i18n/format';
import { assetName, dueText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Button, Column, Note, Row, Sheet, Text } from '@ui';
import {
  useMoveForm,
  type MoveFormProps,
} from '@viewmodels/planning/useMoveForm';
import { BookingFields } from '../orders/BookingFields';

export function MoveSheet(task: MoveFormProps) {
  const { order } = task;
  const format = useFormat();
  const { form, load, unschedule, ...move } = useMoveForm(task);
  const context = order.status;
  return (
    <Sheet
      title={t('planning.move.title', { number: order.number, context })}
      subtitle={dotted(order.title, assetName(order) ?? order.locationName)}
      form={form}
      actions={[
        unschedule && {
          label: t('orders.actions.unschedule'),
          icon: 'unschedule',
          onPress: unschedule,
        },
      ]}
      submit={{
        label: t('planning.move.action', { context }),
        icon: 'confirm',
      }}
      onClose={task.onClose}
    >
      <Row>
        <StatusBadge status={order.status} />
        <Column grow>
          <Text kind="caption">{dueText(order, format)}</Text>
        </Column>
        <Button
          kind="plain"
          label={t('planning.move.open')}
          onPress={move.openOrder}
        />
      </Row>
      <BookingFields order={order} form={form} />
      <Note
        tone={load?.over ? 'amber' : 'blue'}
        icon="labor"
        text={load?.text}
      />
      <Note tone="amber" icon="deadline" text={move.lateness} />
    </Sheet>
  );
}
