import { Mutex } from 'async-mutex';
import { sumOf } from '@models/core/numbers';
import type { CompanyData } from '../companyData';
import { catchUp } from './catchUp';
import type { Shelf, Summary } from './entries';
import { registerOf, type Register } from './register';
import { loadSummary, saveSummary } from './storedSummary';

/** A new instance reads fewer changes than this on top of the stored summary. */
const SAVE_AFTER = 25;
const MOST_ENTRIES = 60_000;
const MOST_COMPANIES = 50;

interface Held {
  turn: Mutex;
  summary?: Summary;
  register?: Register;
  unsaved: number;
}

const sizeOf = ({ summary }: Held) =>
  summary ? sumOf(Object.values(summary.entries), shelf => shelf.size) : 0;

/** Keeps the registers of the companies served most recently. */
export function registerCache() {
  const companies = new Map<string, Held>();

  function hold(companyId: string) {
    const held = companies.get(companyId) ?? { turn: new Mutex(), unsaved: 0 };
    companies.delete(companyId);
    for (const oldest of companies.keys()) {
      const entries = sumOf([held, ...companies.values()], sizeOf);
      if (entries <= MOST_ENTRIES && companies.size < MOST_COMPANIES) break;
      companies.delete(oldest);
    }
    companies.set(companyId, held);
    return held;
  }

  /** Gives the register with these shelves up to date, and any that was never read built. */
  return (data: CompanyData, wanted: readonly Shelf[] | 'all', now: number) => {
    const held = hold(data.companyId);
    return held.turn.runExclusive(async () => {
      const summary = (held.summary ??= await loadSummary(data));
      const shelves = (Object.keys(summary.entries) as Shelf[]).filter(
        shelf =>
          wanted === 'all' ||
          wanted.includes(shelf) ||
          !(shelf in summary.bookmarks),
      );
      await Promise.all(
        shelves.map(async shelf => {
          const { read, changed } = await catchUp(data, summary, shelf, now);
          held.unsaved += read;
          if (changed) held.register = undefined;
        }),
      );
      if (held.unsaved >= SAVE_AFTER) {
        await saveSummary(data, summary);
        held.unsaved = 0;
      }
      return (held.register ??= registerOf(summary.entries));
    });
  };
}
