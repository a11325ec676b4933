import type { ComponentProps } from 'react';
import { QUANTITY_DECIMALS } from '@models/stock/quantities';
import { NumberField } from '../fields';

/** A quantity of an item, as thousandths of its unit. */
export const QuantityField = (props: ComponentProps<typeof NumberField>) => (
  <NumberField icon="number" decimals={QUANTITY_DECIMALS} scaled {...props} />
);
