import { groupBy, keyBy } from 'es-toolkit';
import { importLimits } from '@models/exchange/calls';
import type { TableRow } from '@models/exchange/table';
import { columnNumber } from './cellAddress';

const MERGE = /<(?:\w+:)?mergeCell\s+ref\s*=\s*["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

/** The merges of a sheet that span rows. A wide one counts for its first column. */
export const mergesIn = (sheetXml: string) =>
  [...sheetXml.matchAll(MERGE)]
    .map(([, letters = '', first, last]) => ({
      column: columnNumber(letters) - 1,
      first: Number(first),
      last: Number(last),
    }))
    .filter(
      ({ column, first, last }) =>
        last > first && column < importLimits.columns,
    );

/** Walks the filled rows and not the ranges, which may cover the whole sheet. */
export function withMerges(
  rows: TableRow[],
  merges: ReturnType<typeof mergesIn>,
) {
  const startingAt = groupBy(merges, ({ first }) => first);
  let latest: Record<number, { top: TableRow; last: number }> = {};
  return rows.map((row): TableRow => {
    const above = latest;
    const starting = startingAt[row.line]?.map(merge => ({
      ...merge,
      top: row,
    }));
    if (starting)
      latest = { ...above, ...keyBy(starting, ({ column }) => column) };
    return {
      ...row,
      mergedInto(column) {
        const merge = above[column];
        return merge && row.line <= merge.last ? merge.top : undefined;
      },
    };
  });
}
