import { useState } from 'react';
import { t } from '@i18n/translate';
import { accepted, type Result } from '@models/changes/refusal';
import { comparable } from '@models/changes/uniqueKeys';
import { changedFields } from '@models/core/changedFields';
import { newItemInput } from '@models/stock/items';
import type { StockItem } from '@models/stock/records';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useCatalogue } from '../core/useRecords';
import { useWorkspace } from '../core/useWorkspace';

/** The form for a new item or, given one, for editing it. */
export function useItemForm(item?: StockItem) {
  const navigate = useNavigate();
  const { outbox } = useWorkspace();
  const { records: items, load } = useCatalogue('stockItems');
  const newId = useNewId();
  // Edits are measured against this, so that a receipt made meanwhile keeps its average cost.
  const [opened] = useState(item);
  const itemId = opened?.id ?? newId;

  // The server's keys are not on the device, but the whole list is.
  const isTaken = (sku: string) =>
    items.some(
      other => other.id !== itemId && comparable(other.sku) === comparable(sku),
    );

  const form = useEntryForm({
    schema: newItemInput,
    initial: opened
      ? newItemInput.parse({ ...opened, itemId })
      : {
          itemId,
          name: '',
          sku: '',
          shelf: '',
          unit: t('stock.form.units.pieces'),
        },
    async send(values): Promise<Result<unknown>> {
      if (isTaken(values.sku))
        return { ok: false, refusal: { code: 'stock.skuTaken', field: 'sku' } };
      if (!opened) return outbox.submit('stock.create', values);
      const changed = changedFields(values, { ...opened, itemId });
      return Object.keys(changed).length > 0
        ? outbox.submit('stock.edit', { ...changed, itemId })
        : accepted(null);
    },
    onDone() {
      toast(t(opened ? 'stock.done.saved' : 'stock.done.created'));
      if (opened) navigate.back();
      else navigate.replace('StockItem', { itemId });
    },
  });
  useLeaveGuard(form);
  // A first visit waits for the list, so that a taken SKU is refused here and not after the form has closed.
  return { form, load: load.status === 'loading' ? load : undefined };
}
