import type { PartRequest, StockItem, StockMove } from '@models/stock/records';
import { capitalised, dotted, type Format } from './format';
import { t } from './translate';

/** "2.5", from thousandths. */
export const bareQuantity = (qty: number, format: Format) =>
  format.number(qty / 1000);

export const quantityText = (qty: number, unit: string, format: Format) =>
  `${bareQuantity(qty, format)} ${unit}`;

export const signedQuantity = (qty: number, format: Format) =>
  `${qty > 0 ? '+' : qty < 0 ? '−' : ''}${bareQuantity(Math.abs(qty), format)}`;

export const onHandText = ({ onHand, unit }: StockItem, format: Format) =>
  onHand > 0
    ? t('stock.onHand', { quantity: quantityText(onHand, unit, format) })
    : t('stock.noneOnHand');

/** Why an entry that arrived out of order changed the balance as it did. */
function lateText(move: StockMove, format: Format) {
  const { kind, qty, balance, counted = balance, laterCountAt } = move;
  const arrived = format.stamp(move.recordedAt);
  if (laterCountAt) {
    const cause = kind === 'count' ? 'replaced' : qty > 0 ? 'missing' : 'found';
    return t(`stock.ledger.late.${cause}`, {
      arrived,
      counted: format.stamp(laterCountAt),
    });
  }
  const quantity = signedQuantity(balance - counted, format);
  return (
    counted !== balance && t('stock.ledger.late.moved', { arrived, quantity })
  );
}

export function moveWords(move: StockMove, format: Format) {
  const opening = move.kind === 'count' && move.seq === 1;
  return {
    title: t(`stock.ledger.kinds.${opening ? 'opening' : move.kind}`, {
      number: move.orderNumber,
      cost: format.money(move.unitCost),
      quantity: bareQuantity(move.counted ?? move.balance, format),
    }),
    byline: dotted(capitalised(format.dateTime(move.at)), move.userName),
    remark: dotted(move.note, lateText(move, format)),
  };
}

export const returnedText = (
  { returnedQty, unit }: PartRequest,
  format: Format,
) =>
  returnedQty > 0
    ? t('stock.requests.returned', {
        quantity: quantityText(returnedQty, unit, format),
      })
    : null;

/** What became of a part request, where its status alone does not say. */
export function outcomeText(request: PartRequest, format: Format) {
  const { status, qty, issuedQty, unit } = request;
  if (status === 'rejected')
    return request.reason ?? t('stock.requests.lapsed');
  if (status !== 'issued') return '';
  return dotted(
    issuedQty < qty &&
      t('stock.requests.issuedOnly', {
        quantity: quantityText(issuedQty, unit, format),
      }),
    returnedText(request, format),
  );
}
