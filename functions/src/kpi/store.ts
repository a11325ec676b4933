import { deflateSync, inflateSync } from 'node:zlib';
import type { Write } from '@models/changes/draft';
import type * as database from '../data/database';

/** The database, as the figures of one company use it. */
export type Store = Pick<
  typeof database,
  'ask' | 'readRecords' | 'transact' | 'newServerId'
> & { companyId: string };

/** Raise it when facts, or the way they are counted, change: everything is then made again. */
export const FORMAT = 1;

/** Under Firestore's 1 MiB. Packed as one string, a document also needs no index entries. */
export const PAGE_CHARACTERS = 900_000;

export const pack = (value: unknown) =>
  deflateSync(JSON.stringify(value)).toString('base64');

export const unpack = <Value>(packed: string) =>
  JSON.parse(inflateSync(Buffer.from(packed, 'base64')).toString()) as Value;

export const write = ({ transact, companyId }: Store, writes: Write[]) =>
  transact(async transaction => transaction.write(companyId, writes));
