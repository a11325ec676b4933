import { z } from 'zod';
import { moveFields, type asSeen } from '@models/assets/moving';
import type { Asset } from '@models/assets/records';
import { optionalId } from '@models/core/fields';
import type { Outbox } from '@sync/outbox/outbox';
import { usePlaceNames } from './usePlaceNames';

export const destinationSchema = z.object({
  ...moveFields,
  toDeptId: optionalId,
  toLocationId: optionalId,
});

export type Destination = z.output<typeof destinationSchema>;

export const submitMove = (
  outbox: Outbox,
  seen: ReturnType<typeof asSeen>,
  { toDeptId, toLocationId, ...rest }: Destination,
) =>
  toDeptId
    ? outbox.submit('asset.transfer', {
        ...seen,
        ...rest,
        toDeptId,
        toLocationId,
      })
    : outbox.submit('asset.move', {
        ...seen,
        ...rest,
        toLocationId: toLocationId ?? '',
      });

export const isThere = (
  asset: Asset,
  to: Partial<Omit<Destination, 'note'>>,
) =>
  to.toDeptId
    ? asset.departmentId === to.toDeptId
    : asset.locationId === to.toLocationId;

export function useDestinationName() {
  const namesOf = usePlaceNames();
  return ({ toDeptId, toLocationId }: Destination) =>
    Object.values(namesOf({ departmentId: toDeptId, locationId: toLocationId }))
      .filter(Boolean)
      .join(', ');
}
