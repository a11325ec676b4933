import { useState } from 'react';
import { ActiveFilters } from '@components/assets/ActiveFilters';
import { AssetListCard } from '@components/assets/AssetListCard';
import { t } from '@i18n/translate';
import type { Routes } from '@navigation/params';
import {
  Button,
  Chips,
  Column,
  DeadEnd,
  Empty,
  IconButton,
  List,
  Row,
  Screen,
  SearchBox,
  Text,
  useDesk,
  type Tool,
} from '@ui';
import { useAssetList } from '@viewmodels/assets/useAssetList';
import { useSelection } from '@viewmodels/assets/useSelection';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { LabelSheet } from '../exchange/LabelSheet';
import { AssetFilterSheet } from './FilterSheets';

export function AssetsScreen({
  selectedId,
  ...params
}: Routes['Assets'] & { selectedId?: string }) {
  const desk = useDesk();
  const { to, mayOpen } = useNavigate();
  const marks = useSyncMarks();
  const list = useAssetList(params);
  const selection = useSelection(list.assets);
  const { ids, mayMove, mayLabel } = selection;
  const [sheet, setSheet] = useState<'filters' | 'labels' | null>(null);
  const close = () => setSheet(null);

  const create: Tool | false = mayOpen('NewAsset') && {
    icon: 'add',
    label: t('assets.form.create'),
    onPress: () => to('NewAsset'),
  };
  const bringIn: Tool | false = create && {
    icon: 'upload',
    label: t('assets.list.import'),
    onPress: () => to('Import', { kind: 'assets' }),
  };
  const pills = <Chips scroll {...list.views} choices={list.pills} />;
  const controls = (
    <>
      {!desk && pills}
      <Row>
        <SearchBox placeholder={t('assets.list.search')} {...list.search} />
        <IconButton
          look="card"
          icon="filter"
          label={t('orders.list.filters')}
          marked={list.active.length > 0}
          onPress={() => setSheet('filters')}
        />
        {mayOpen('Scan') && (
          <IconButton
            look="card"
            icon="scan"
            label={t('requests.actions.scan')}
            onPress={() => to('Scan')}
          />
        )}
      </Row>
      {desk && pills}
      <ActiveFilters filters={list.active} />
    </>
  );
  const empty = list.hasAny ? (
    <DeadEnd kind="noMatch" action={{ ...list.widen, kind: 'soft' }} />
  ) : (
    <Empty
      icon="asset"
      title={t('assets.list.empty.title')}
      body={t('assets.list.empty.body', { context: create ? null : 'reader' })}
      actions={[create, bringIn]}
    />
  );

  return (
    <Screen
      title={t('assets.title')}
      scroll={false}
      controls={list.hasAny && controls}
      tools={[
        list.hasAny && !ids && bringIn,
        list.hasAny &&
          (mayMove || mayLabel) && {
            icon: ids ? 'dismiss' : 'select',
            label: t(ids ? 'assets.list.stopSelecting' : 'assets.list.select'),
            onPress: ids ? selection.stop : selection.begin,
          },
        create,
      ]}
      foot={
        ids && (
          <Row>
            <Column grow>
              <Text kind="strong" aria-live="polite">
                {t('assets.list.selected', { count: ids.size })}
              </Text>
            </Column>
            <Button kind="plain" {...selection.toggleAll} />
          </Row>
        )
      }
      actions={
        ids?.size
          ? [
              mayLabel && {
                icon: 'print',
                label: t('assets.list.labels'),
                onPress: () => setSheet('labels'),
              },
              mayMove && {
                icon: 'transfer',
                label: t('assets.moving.transfer.action'),
                onPress: selection.transfer,
              },
            ]
          : []
      }
    >
      <List
        key={list.views.value}
        items={list.assets}
        load={list.load}
        empty={empty}
        renderItem={asset => (
          <AssetListCard
            asset={asset}
            {...list.namesOf(asset)}
            mark={marks('assets', asset.id)}
            selected={asset.id === selectedId}
            ticked={ids?.has(asset.id)}
            onPress={() =>
              ids
                ? selection.toggle(asset.id)
                : to('Asset', { assetId: asset.id })
            }
          />
        )}
      />
      {sheet === 'filters' && (
        <AssetFilterSheet
          filters={list.filters}
          views={list.views}
          count={list.assets.length}
          onChange={list.setFilters}
          onClose={close}
        />
      )}
      {sheet === 'labels' && ids && (
        <LabelSheet assetIds={[...ids]} onClose={close} />
      )}
    </Screen>
  );
}
