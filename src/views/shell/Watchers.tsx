import { useAlerts } from '@viewmodels/notifications/useAlerts';
import { ConflictWatcher } from '../sync/ConflictDialog';

/** What watches over every screen. */
export function Watchers() {
  useAlerts();
  return <ConflictWatcher />;
}
