import { DowntimeCard } from '@components/assets/DowntimeCard';
import { lifecycleLooks } from '@components/assets/LifecycleBadge';
import { ShowMore } from '@components/ShowMore';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { ButtonRow, Card, Empty, ListRow, Loaded, SectionTitle } from '@ui';
import {
  useDowntimes,
  type DowntimeActions,
} from '@viewmodels/assets/useDowntime';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { CachedOnlyNote } from './CachedOnlyNote';

/** Whether an asset runs now, and the stops of the asset or of one of its orders. */
export function DowntimePanel({ actions }: { actions: DowntimeActions }) {
  const { start, end, repair, record, correct } = actions;
  const { asset, orderId } = actions.sheet;
  const format = useFormat();
  const marks = useSyncMarks();

  const history = useDowntimes(asset, orderId);
  const open = asset.openDowntime;
  const next = start || end;
  return (
    <>
      {asset.lifecycle !== 'retired' && (
        <Card>
          <ListRow
            {...lifecycleLooks[asset.lifecycle]}
            title={
              open
                ? t('assets.detail.downSince', {
                    when: format.stamp(open.start),
                  })
                : t('assets.downtime.running')
            }
            detail={
              open
                ? dotted(
                    asset.lifecycle === 'inRepair' &&
                      t('assets.lifecycle.inRepair'),
                    open.orderNumber === null
                      ? t('assets.downtime.fields.noOrder')
                      : t('assets.downtime.forOrder', {
                          number: open.orderNumber,
                        }),
                  )
                : t('assets.downtime.runningHint')
            }
          />
          {next && (
            <ButtonRow
              actions={[repair, { ...next, kind: end ? 'main' : 'soft' }]}
            />
          )}
        </Card>
      )}
      <SectionTitle title={t('assets.downtime.stops')} action={record} />
      <Loaded load={history.load}>
        {history.records.map(downtime => (
          <DowntimeCard
            key={downtime.id}
            downtime={downtime}
            mark={marks('downtimes', downtime.id)}
            onCorrect={correct(downtime)}
          />
        ))}
        {history.records.length === 0 && (
          <Empty
            icon="downtime"
            title={t('assets.downtime.empty.title')}
            body={t('assets.downtime.empty.body')}
          />
        )}
        <CachedOnlyNote />
        <ShowMore {...history} />
      </Loaded>
    </>
  );
}
