import type { Counter } from '../home/counter';

/** The counters that lead a storekeeper's Home; none for other people. */
export function useStoreCounters(): Counter[] {
  return [];
}
