import type { Collection, Records } from '../records';

type Value = string | number | boolean | null;
type Field<C extends Collection> = C extends Collection
  ? | (keyof Records[C] & string)
    | (C extends 'requests' ? 'progress.status' : never)
  : never;

export type Filter<C extends Collection = Collection> =
  | readonly [Field<C>, '==' | 'array-contains', Value]
  | readonly [Field<C>, '<' | '<=' | '>' | '>=', string | number]
  | readonly [Field<C>, 'in' | 'array-contains-any', readonly Value[]];

/** A query as data, so Firestore and the device's cache answer the same question. The company is added when it runs. */
export interface Query<C extends Collection = Collection> {
  collection: C;
  /** For events: the order whose subcollection to read. */
  orderId?: string;
  where: readonly Filter<C>[];
  orderBy?: readonly [Field<C>, 'asc' | 'desc'];
  limit: number;
  /** On the server: the only fields to fetch. */
  fields?: readonly Field<C>[];
}

export const query = <C extends Collection>(
  collection: C,
  rest: Omit<Query<C>, 'collection'>,
): Query<C> => ({ collection, ...rest });

export const pathOf = ({
  collection,
  orderId,
}: Pick<Query, 'collection' | 'orderId'>) =>
  orderId ? `orders/${orderId}/${collection}` : collection;

function fieldOf(record: object, field: string): unknown {
  const dot = field.indexOf('.');
  if (dot < 0) return Reflect.get(record, field);
  const inner = fieldOf(record, field.slice(0, dot));
  return inner && fieldOf(inner, field.slice(dot + 1));
}

function compare(a: unknown, b: unknown) {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? -1 : 1;
  return (a as string | number) < (b as string | number) ? -1 : 1;
}

function passes<C extends Collection>(
  record: object,
  [field, operator, wanted]: Filter<C>,
) {
  const value = fieldOf(record, field);
  const comparable = typeof value === typeof wanted;
  switch (operator) {
    case '==':
      return value === wanted;
    case 'in':
      return wanted.some(one => one === value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(wanted);
    case 'array-contains-any':
      return Array.isArray(value) && wanted.some(one => value.includes(one));
    case '<':
      return comparable && compare(value, wanted) < 0;
    case '<=':
      return comparable && compare(value, wanted) <= 0;
    case '>':
      return comparable && compare(value, wanted) > 0;
    case '>=':
      return comparable && compare(value, wanted) >= 0;
  }
}

export const matches = <C extends Collection>(
  { where, orderId }: Query<C>,
  record: Records[C],
) =>
  (!orderId || fieldOf(record, 'orderId') === orderId) &&
  where.every(filter => passes(record, filter));

/** Firestore's order: by the field, then by id in the same direction. */
export function sortOrder<C extends Collection>({ orderBy }: Query<C>) {
  const [field, direction] = orderBy ?? ['id', 'asc'];
  const sign = direction === 'asc' ? 1 : -1;
  return (a: Records[C], b: Records[C]) =>
    sign *
    (compare(fieldOf(a, field), fieldOf(b, field)) || compare(a.id, b.id));
}

export const answer = <C extends Collection>(
  asked: Query<C>,
  records: Records[C][],
) =>
  records
    .filter(record => matches(asked, record))
    .sort(sortOrder(asked))
    .slice(0, asked.limit);
