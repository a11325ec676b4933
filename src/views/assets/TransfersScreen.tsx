import { useState } from 'react';
import { ActiveFilters } from '@components/assets/ActiveFilters';
import { EntryCard } from '@components/assets/EntryCard';
import { LogHead, LogRow, useRoomForTable } from '@components/assets/LogTable';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import {
  Button,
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
import { CachedOnlyNote, StillLoading } from './CachedOnlyNote';
import { LogFilterSheet } from './FilterSheets';

export function TransfersScreen() {
  const desk = useDesk();
  const asTable = useRoomForTable();
  const { to, mayOpen } = useNavigate();
  const log = useCompanyLog();
  const { filters, rows } = log;
  const { departmentId } = filters.values;
  const [filtering, setFiltering] = useState(false);

  const transfer: Tool | false = mayOpen('Transfer') && {
    icon: 'transfer',
    label: t('assets.moving.transfer.title'),
    onPress: () => to('Transfer'),
  };
  const lookUp: Tool = {
    icon: 'dateSearch',
    label: t('assets.lookUp.whatWasHere'),
    onPress: () => to('DepartmentOnDay', departmentId ? { departmentId } : {}),
  };
  const controls = (
    <>
      <Row>
        <Column grow>
          <Chips label={t('assets.detail.show')} {...log.views} />
        </Column>
        {desk && <Button kind="plain" {...lookUp} />}
        <IconButton
          look="card"
          icon="filter"
          label={t('orders.list.filters')}
          marked={filters.active.length > 0}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <ActiveFilters filters={filters.active} />
      {rows.length > 0 && <CachedOnlyNote />}
    </>
  );
  const header = (
    <>
      {!desk && (
        <Card rows style={{ marginTop: space.sm }}>
          <ListRow
            {...lookUp}
            title={lookUp.label}
            detail={t('assets.lookUp.pickBoth')}
          />
        </Card>
      )}
      {asTable && rows.length > 0 && <LogHead />}
    </>
  );
  const Entry = asTable ? LogRow : EntryCard;

  return (
    <Screen
      title={t('assets.log.title')}
      scroll={false}
      controls={controls}
      tools={[
        rows.length > 0 && {
          icon: 'download',
          label: t('assets.log.export'),
          onPress: log.exportAll,
        },
        desk && transfer,
      ]}
      actions={[!desk && transfer]}
    >
      <List
        items={rows}
        load={log.load}
        gap={asTable ? 0 : space.sm}
        onEndReached={log.loadMore}
        header={header}
        footer={
          <>
            <StillLoading load={log.load} />
            <ShowMore {...log} />
          </>
        }
        renderItem={(row, index) => (
          <Entry
            {...row}
            last={index === rows.length - 1}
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
