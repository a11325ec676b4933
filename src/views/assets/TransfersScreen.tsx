import { useState } from 'react';
import { ActiveFilters } from '@components/assets/ActiveFilters';
import { EntryCard } from '@components/assets/LogEntries';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import {
  Card,
  Chips,
  Column,
  DeadEnd,
  Empty,
  IconButton,
  List,
  ListRow,
  Row,
  Screen,
  space,
  useDesk,
  type Tool,
} from '@ui';
import { useCompanyLog } from '@viewmodels/assets/useCompanyLog';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { CachedOnlyNote } from './CachedOnlyNote';
import { LogFilterSheet } from './FilterSheets';

export function TransfersScreen() {
  const desk = useDesk();
  const { to, mayOpen } = useNavigate();
  const log = useCompanyLog();
  const { filters } = log;
  const { departmentId } = filters.values;
  const [filtering, setFiltering] = useState(false);

  const transfer: Tool | false = mayOpen('Transfer') && {
    icon: 'transfer',
    label: t('assets.moving.transfer.title'),
    onPress: () => to('Transfer'),
  };
  const controls = (
    <>
      <Card rows>
        <ListRow
          icon="dateSearch"
          title={t('assets.lookUp.whatWasHere')}
          detail={t('assets.lookUp.pickBoth')}
          onPress={() =>
            to('DepartmentOnDay', departmentId ? { departmentId } : {})
          }
        />
      </Card>
      <Row>
        <Column grow>
          <Chips label={t('assets.detail.show')} {...log.views} />
        </Column>
        <IconButton
          look="card"
          icon="filter"
          label={t('orders.list.filters')}
          marked={filters.active.length > 0}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <ActiveFilters filters={filters.active} />
      {log.rows.length > 0 && <CachedOnlyNote />}
    </>
  );

  return (
    <Screen
      title={t('assets.log.title')}
      scroll={false}
      controls={controls}
      tools={[
        log.rows.length > 0 && {
          icon: 'download',
          label: t('assets.log.export'),
          onPress: log.exportAll,
        },
        desk && transfer,
      ]}
      actions={[!desk && transfer]}
    >
      <List
        items={log.rows}
        load={log.load}
        gap={space.sm}
        onEndReached={log.loadMore}
        footer={<ShowMore {...log} />}
        renderItem={row => (
          <EntryCard
            {...row}
            onPress={() =>
              to('Asset', { assetId: row.entry.assetId, tab: 'transfers' })
            }
          />
        )}
        empty={
          filters.active.length > 0 ? (
            <DeadEnd
              kind="noMatch"
              action={{
                label: t('orders.list.clearFilters'),
                kind: 'soft',
                onPress: filters.clear,
              }}
            />
          ) : (
            <Empty
              icon="transfer"
              title={t('assets.log.empty.title')}
              body={t('assets.log.empty.body')}
            />
          )
        }
      />
      {filtering && (
        <LogFilterSheet filters={filters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
