import { gunzipSync, gzipSync } from 'node:zlib';
import { mapValues, range } from 'es-toolkit';
import type { CompanyData } from '../companyData';
import { emptySummary, type Summary } from './entries';

/** A document holds 1 MiB. */
const PART_LENGTH = 900_000;
/** Raise it when the entries change shape: the summary is then built afresh. */
const EDITION = 2;

const partId = ({ companyId }: CompanyData, part: number) =>
  `${companyId}_${EDITION}_${part}`;

export async function loadSummary(data: CompanyData): Promise<Summary> {
  const packed = await data.commit(draft => {
    const parts = draft.find('assistantIndex', partId(data, 0))?.parts ?? 0;
    const ids = range(parts).map(part => partId(data, part));
    return draft.getAll('assistantIndex', ids).map(part => part.packed);
  });
  if (packed.length === 0) return emptySummary();
  const { entries, bookmarks } = JSON.parse(
    gunzipSync(Buffer.from(packed.join(''), 'base64')).toString(),
  ) as Pick<Summary, 'bookmarks'> & {
    entries: Record<keyof Summary['entries'], [string, never][]>;
  };
  return { bookmarks, entries: mapValues(entries, pairs => new Map(pairs)) };
}

export function saveSummary(
  data: CompanyData,
  { entries, bookmarks }: Summary,
) {
  const packed = gzipSync(
    JSON.stringify({ bookmarks, entries: mapValues(entries, map => [...map]) }),
  ).toString('base64');
  const parts = Math.ceil(packed.length / PART_LENGTH);
  return data.commit(draft => {
    for (const part of range(parts)) {
      draft.patch('assistantIndex', partId(data, part), {
        parts,
        packed: packed.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
      });
    }
  });
}
