import { data as currencyList } from 'currency-codes';
import { once, sortBy } from 'es-toolkit';
import moment from 'moment-timezone';
import { NumberField, SelectField } from '@components/fields';
import { minorDigits } from '@i18n/format';
import { t } from '@i18n/translate';
import { TextField } from '@ui';
import type { Bound, FormWith } from '@viewmodels/core/useEntryForm';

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
  moment.tz.names().map(value => ({
    value,
    label: value.replace(/_/g, ' ').replace(/\//g, ' / '),
  })),
);

interface Props {
  name: Bound<string>;
  form: FormWith<{ timeZone: string; currency: string; laborRate: number }>;
}

export function CompanyFields({ name, form }: Props) {
  const currency = form.field('currency');
  const laborRate = form.field('laborRate');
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
      <TextField
        label={t('admin.company.name')}
        icon="company"
        required
        {...name}
      />
      <SelectField
        label={t('admin.company.timeZone')}
        hint={t('admin.company.timeZoneHint')}
        icon="timeZone"
        required
        choices={timeZones()}
        {...form.field('timeZone')}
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
