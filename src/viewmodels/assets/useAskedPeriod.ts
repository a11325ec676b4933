import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { periodOf } from '@models/assets/stays';
import type { Day } from '@models/core/time';

/** The day, or the minute, that a look-up asks about. */
export function useAskedPeriod() {
  const { today, timeZone } = useFormat();
  const [day, setDay] = useState<Day | null>(today);
  const [time, setTime] = useState('');
  const asked = useMemo(
    () => (day ? periodOf(day, time, timeZone) : null),
    [day, time, timeZone],
  );
  const toCome = asked !== null && asked.start > Date.now();
  const error = toCome ? t('assets.lookUp.future') : undefined;
  return {
    period: toCome ? null : asked,
    fields: { day, time, error, setDay, setTime },
  };
}
