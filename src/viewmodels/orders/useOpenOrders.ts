import { useMemo } from 'react';
import { useFormat } from '@i18n/useFormat';
import { endOfDay } from '@models/core/time';
import type { Viewpoint } from '@models/orders/listing';
import { openOrdersQuery } from '@models/orders/visible';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

/** The open orders that the user may read, which the device always keeps. */
export const useOpenOrders = () => useQuery(openOrdersQuery(useMember().actor));

export function useViewpoint(): Viewpoint {
  const userId = useMember().actor.id;
  const { now, today, timeZone } = useFormat();
  return useMemo(
    () => ({ userId, now, endOfToday: endOfDay(today, timeZone) }),
    [userId, now, today, timeZone],
  );
}
