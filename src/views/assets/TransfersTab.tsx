import { useState } from 'react';
import { DayAndTime } from '@components/assets/fields';
import { LifecycleBadge } from '@components/assets/LifecycleBadge';
import { TimelineEntry } from '@components/assets/TimelineEntry';
import { ShowMore } from '@components/ShowMore';
import { stayText, taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Asset, Transfer } from '@models/assets/records';
import { Card, Column, ListRow, Loaded, Note, Sheet } from '@ui';
import type { AssetTask } from '@viewmodels/assets/useAssetForms';
import {
  useAssetLog,
  useWhereWasIt,
  type AssetLog,
} from '@viewmodels/assets/useAssetLog';
import { ReasonSheet } from './AssetSheets';

function WhereWasItSheet({
  asset,
  log,
  onClose,
}: AssetTask & { log: AssetLog }) {
  const format = useFormat();
  const { fields, found, remark, needsMore } = useWhereWasIt(log);
  return (
    <Sheet
      title={t('assets.lookUp.whereWasIt')}
      subtitle={taggedName(asset)}
      onClose={onClose}
    >
      <DayAndTime {...fields} />
      <Column gap="none" aria-live="polite">
        {found.map(stay => (
          <ListRow
            key={stay.entry.id}
            icon="location"
            title={t('assets.log.place', {
              department: stay.entry.toDeptName,
              location: stay.entry.toLocationName,
            })}
            detail={stayText(stay, format)}
            aside={stay.retired && <LifecycleBadge lifecycle="retired" />}
          />
        ))}
        <Note tone="slate" text={remark} />
      </Column>
      {needsMore && <ShowMore {...log} />}
    </Sheet>
  );
}

export function TransfersTab({ asset }: { asset: Asset }) {
  const log = useAssetLog(asset);
  const [asking, setAsking] = useState(false);
  const [undone, setUndone] = useState<Transfer | null>(null);
  return (
    <Loaded load={log.load}>
      <Card rows>
        <ListRow
          icon="dateSearch"
          title={t('assets.lookUp.whereWasIt')}
          detail={t('assets.lookUp.pickDate')}
          onPress={() => setAsking(true)}
        />
      </Card>
      <Card>
        <Column gap="none">
          {log.rows.map(({ undoable, ...row }, index) => (
            <TimelineEntry
              key={row.entry.id}
              {...row}
              last={index === log.rows.length - 1}
              undo={
                undoable && {
                  icon: 'undo',
                  label: t('assets.reasons.undoMove.action'),
                  onPress: () => setUndone(row.entry),
                }
              }
            />
          ))}
        </Column>
      </Card>
      {log.partial && (
        <Note tone="slate" icon="offline" text={t('assets.log.partial')} />
      )}
      <ShowMore {...log} />
      {asking && (
        <WhereWasItSheet
          asset={asset}
          log={log}
          onClose={() => setAsking(false)}
        />
      )}
      {undone && (
        <ReasonSheet
          action="undoMove"
          asset={asset}
          undone={undone}
          onClose={() => setUndone(null)}
        />
      )}
    </Loaded>
  );
}
