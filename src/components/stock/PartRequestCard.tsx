import { StyleSheet } from 'react-native';
import { capitalised, dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { outcomeText, quantityText, returnedText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type {
  PartRequest,
  PartRequestStatus,
  StockItem,
} from '@models/stock/records';
import { isWaiting } from '@models/stock/waitingParts';
import {
  Badge,
  ButtonRow,
  Card,
  Column,
  FactBox,
  FactGrid,
  Row,
  Spacer,
  Tag,
  Text,
  Touch,
  type Action,
} from '@ui';
import type { Look } from '../orders/badges';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';

export const partLooks: Record<PartRequestStatus, Look> = {
  requested: { icon: 'pending', tone: 'amber' },
  approved: { icon: 'confirm', tone: 'blue' },
  issued: { icon: 'issue', tone: 'green' },
  rejected: { icon: 'cancel', tone: 'red' },
  withdrawn: { icon: 'undo', tone: 'slate' },
};

interface Wanted {
  request: PartRequest;
  item: StockItem | undefined;
}

export function PartBadges({
  request,
  item,
  mark,
}: Wanted & Pick<ListCardProps, 'mark'>) {
  return (
    <Row wrap>
      <Tag label={orderNumber({ number: request.orderNumber })} />
      <SyncBadge mark={mark} />
      <Spacer />
      {isWaiting(request) && item && item.onHand < request.qty && (
        <Badge tone="red" icon="warning" label={t('stock.requests.short')} />
      )}
      <Badge
        {...partLooks[request.status]}
        label={t(`stock.requests.status.${request.status}`)}
      />
    </Row>
  );
}

/** What was asked for, beside what there is to fetch or, once answered, what became of it. */
export function QuantityBoxes({ request, item }: Wanted) {
  const format = useFormat();
  return (
    <FactGrid>
      <FactBox
        label={t('stock.fields.requested')}
        value={quantityText(request.qty, request.unit, format)}
        detail={request.sku}
      />
      {request.status === 'issued' && (
        <FactBox
          label={t('stock.requests.status.issued')}
          value={quantityText(request.issuedQty, request.unit, format)}
          detail={returnedText(request, format)}
        />
      )}
      {request.status === 'rejected' && (
        <FactBox
          label={t('orders.fields.reason')}
          value={outcomeText(request, format)}
        />
      )}
      {isWaiting(request) && item && (
        <FactBox
          label={t('stock.fields.onHand')}
          value={quantityText(item.onHand, item.unit, format)}
          detail={item.shelf && t('stock.onShelf', { shelf: item.shelf })}
        />
      )}
    </FactGrid>
  );
}

export function PartRequestCard({
  selected,
  actions,
  onPress,
  ...shown
}: Wanted & ListCardProps & { actions: Action[] }) {
  const format = useFormat();
  const { request } = shown;
  return (
    <Card stripe={partLooks[request.status].tone} selected={selected}>
      <Touch onPress={onPress} style={styles.face}>
        <PartBadges {...shown} />
        <Column gap="none">
          <Text kind="heading" lines={2}>
            {request.itemName}
          </Text>
          <Text kind="caption" lines={1}>
            {dotted(request.assetTag, request.orderTitle)}
          </Text>
        </Column>
        <QuantityBoxes {...shown} />
        <Text kind="caption" lines={2}>
          {dotted(
            capitalised(format.ago(request.requestedAt)),
            request.requestedByName,
            request.note,
          )}
        </Text>
      </Touch>
      {actions.length > 0 && <ButtonRow actions={actions.slice(-2)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ face: { gap: 10 } });
