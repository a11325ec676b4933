import type { ComponentProps } from 'react';
import { t } from '@i18n/translate';
import type { Transfer } from '@models/assets/records';
import { Badge } from '@ui';
import type { Look } from '../orders/badges';
import { SyncBadge } from '../sync/SyncBadge';
import { lifecycleLooks } from './LifecycleBadge';

const looks: Record<Transfer['kind'], Look> = {
  registered: { icon: 'add', tone: 'slate' },
  transferred: { icon: 'transfer', tone: 'blue' },
  moved: { icon: 'moveLocation', tone: 'blue' },
  voided: { icon: 'undo', tone: 'amber' },
  retired: lifecycleLooks.retired,
  reinstated: { icon: 'restore', tone: 'green' },
};

export interface EntryProps extends ComponentProps<typeof SyncBadge> {
  entry: Transfer;
  undone: boolean;
}

export const entryLook = ({ entry, undone }: EntryProps): Look =>
  undone ? { ...looks[entry.kind], tone: 'slate' } : looks[entry.kind];

export const EntryBadges = ({ undone, mark }: EntryProps) => (
  <>
    {undone && (
      <Badge tone="amber" icon="undo" label={t('assets.log.undone')} />
    )}
    <SyncBadge mark={mark} />
  </>
);
