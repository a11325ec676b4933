import { memoize } from 'es-toolkit';
import type { Asset } from '../assets/records';
import type { StockItem } from '../stock/records';
import type { ImportValues } from './calls';

const unitKey = (unit: string) =>
  unit.normalize('NFKC').toLowerCase().replace(/\.$/, '');

/** "PCS" and "pcs." are one unit, spelled as the item has it, or else the company, or else the file first does. */
export function unitSpeller(records: readonly (Asset | StockItem)[]) {
  const usual = memoize((unit: string) => unit, { getCacheKey: unitKey });
  for (const record of records) if ('unit' in record) usual(record.unit);

  return (values: ImportValues, record?: Asset | StockItem): ImportValues => {
    const { unit } = values;
    if (!unit) return values;
    const kept =
      record && 'unit' in record && unitKey(record.unit) === unitKey(unit);
    return { ...values, unit: kept ? record.unit : usual(unit) };
  };
}
