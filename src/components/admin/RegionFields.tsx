import { data as currencyList } from 'currency-codes';
import { once, sortBy } from 'es-toolkit';
import moment from 'moment-timezone';
import { minorDigits } from '@i18n/format';
import { t } from '@i18n/translate';
import { NumberField, SelectField } from '../fields';

const MOST_USED = [
  'USD',
  'EUR',
  'GBP',
  'BRL',
  'CAD',
  'AUD',
  'INR',
  'MXN',
  'JPY',
  'CHF',
];

const currencies = once(() =>
  sortBy(currencyList, [
    ({ code }) => MOST_USED.indexOf(code) + 1 || MOST_USED.length + 1,
  ]).map(({ code, currency }) => ({
    value: code,
    label: `${currency} (${code})`,
  })),
);

const timeZones = once(() =>
  moment.tz
    .names()
    .map(value => ({
      value,
      label: value.replace(/_/g, ' ').replace(/\//g, ' / '),
    })),
);

interface Control<Value> {
  value: Value | null | undefined;
  error: string | undefined;
  onChange(value: Value | null): void;
}

interface Props {
  timeZone: Control<string>;
  currency: Control<string>;
  laborRate: Control<number>;
}

export function RegionFields({ timeZone, currency, laborRate }: Props) {
  const decimals = currency.value ? minorDigits(currency.value) : 0;

  // The rate is held in minor units, and must keep the figure that was typed.
  function changeCurrency(code: string) {
    currency.onChange(code);
    if (laborRate.value)
      laborRate.onChange(
        Math.round(laborRate.value * 10 ** (minorDigits(code) - decimals)),
      );
  }

  return (
    <>
      <SelectField
        label={t('admin.company.timeZone')}
        hint={t('admin.company.timeZoneHint')}
        icon="timeZone"
        required
        choices={timeZones()}
        {...timeZone}
      />
      <SelectField
        label={t('admin.company.currency')}
        icon="money"
        required
        choices={currencies()}
        {...currency}
        onChange={changeCurrency}
      />
      <NumberField
        label={t('admin.company.laborRate')}
        hint={t('admin.company.laborRateHint')}
        icon="labor"
        required
        scaled
        decimals={decimals}
        unit={currency.value ?? undefined}
        {...laborRate}
      />
    </>
  );
}
