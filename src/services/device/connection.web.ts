import type { WatchConnection } from './ports';

// netinfo follows navigator.connection where there is one, and so misses these two events.
export const watchConnection: WatchConnection = (_probeUrl, onChange) => {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, listening);
  window.addEventListener('offline', report, listening);
  report();
  return () => listening.abort();
};
