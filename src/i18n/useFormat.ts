import { createContext, useContext } from 'react';
import type { Format } from './format';

/** Renewed as time passes, so "12 min ago" and "overdue" keep up. */
export const FormatContext = createContext<Format | null>(null);

export function useFormat() {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a signed-in company');
  return format;
}
