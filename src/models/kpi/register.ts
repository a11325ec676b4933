import { memoize, pick, sortBy, uniqBy } from 'es-toolkit';
import type { Asset, Transfer } from '../assets/records';
import { countedEntries } from '../assets/stays';
import { startOfDay } from '../core/time';
import type { Fact } from './facts';
import type { Span } from './periods';

export const DETAILS = ['id', 'tag', 'name', 'installDate'] as const;
export const LOGGED = ['seq', 'kind', 'at', 'voidsSeq', 'toDeptId'] as const;

/** What figures need to know of an asset. */
export interface Listing extends Pick<Asset, (typeof DETAILS)[number]> {
  log: Pick<Transfer, (typeof LOGGED)[number]>[];
}

type Amendment = Partial<Listing> & Pick<Listing, 'id'>;
export type Register = ReadonlyMap<string, Listing>;

export const listingOf = {
  assets: (asset: Asset): Amendment => pick(asset, DETAILS),
  transfers: (entry: Transfer): Amendment => ({
    id: entry.assetId,
    log: [pick(entry, LOGGED)],
  }),
};

export const registerOf = (listings: readonly Listing[]) =>
  new Map(listings.map(listing => [listing.id, listing]));

/** An asset and the entries of its log may arrive in any order, and more than once. */
export function amended(
  listings: readonly Listing[],
  amendments: readonly Amendment[],
) {
  const register = registerOf(listings);
  for (const { log = [], ...details } of amendments) {
    const known = register.get(details.id);
    const entries = uniqBy([...log, ...(known?.log ?? [])], ({ seq }) => seq);
    register.set(details.id, {
      tag: '',
      name: '',
      installDate: null,
      ...known,
      ...details,
      log: sortBy(entries, ['seq']),
    });
  }
  return [...register.values()];
}

/** An asset's life as a fact. Its postings say how much of it was in service. */
export const serviceOf = ({ id, name }: Listing): Fact => ({
  kind: 'service',
  id,
  assetId: id,
  title: name,
  filedAt: 0,
  start: 0,
  end: null,
});

/** A stretch of an asset's life in one department. Together they cover all time, oldest first. */
interface Posting extends Span {
  departmentId: string | null;
  inService: boolean;
}

export type Postings = (assetId: string | null) => Posting[];

const NOWHERE: Posting[] = [
  { from: -Infinity, to: Infinity, departmentId: null, inService: true },
];

function postingsOf({ installDate, log }: Listing, zone: string) {
  const installed = installDate ? startOfDay(installDate, zone) : -Infinity;
  return countedEntries(log)
    .flatMap((entry, index, entries): Posting[] => {
      // The first entry reaches back, since an asset is older than its record.
      const from = index === 0 ? -Infinity : entry.at;
      const to = entries[index + 1]?.at ?? Infinity;
      const departmentId = entry.toDeptId;
      const inService = entry.kind !== 'retired';
      return [
        { from, to: Math.min(to, installed), departmentId, inService: false },
        { from: Math.max(from, installed), to, departmentId, inService },
      ];
    })
    .filter(({ from, to }) => from < to);
}

export const postingsIn = (register: Register, zone: string): Postings =>
  memoize((assetId: string | null) => {
    const listing = register.get(assetId ?? '');
    return listing?.log.length ? postingsOf(listing, zone) : NOWHERE;
  });
