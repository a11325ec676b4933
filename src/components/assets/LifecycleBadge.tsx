import { t } from '@i18n/translate';
import type { Lifecycle } from '@models/assets/records';
import { Badge } from '@ui';
import type { Look } from '../orders/badges';

export const lifecycleLooks: Record<Lifecycle, Look> = {
  active: { icon: 'running', tone: 'green' },
  down: { icon: 'downtime', tone: 'red' },
  inRepair: { icon: 'tool', tone: 'amber' },
  retired: { icon: 'archive', tone: 'slate' },
};

export const LifecycleBadge = ({ lifecycle }: { lifecycle: Lifecycle }) => (
  <Badge
    {...lifecycleLooks[lifecycle]}
    label={t(`assets.lifecycle.${lifecycle}`)}
  />
);
