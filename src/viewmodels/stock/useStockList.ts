import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { searchableText, searchFor } from '@models/core/words';
import type { StockItem } from '@models/stock/records';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue } from '../core/useRecords';
import { useItemLists, useQueueLength } from './useStore';

const views = ['all', 'low', 'archived'] as const;

const textOf = weakMapMemoize(({ name, sku, shelf }: StockItem) =>
  searchableText(name, sku, shelf),
);

export function useStockList(linked: string | undefined) {
  const navigate = useNavigate();
  const format = useFormat();
  const { load, records } = useCatalogue('stockItems');
  const lists = useItemLists();
  const [text, setText] = useState('');
  const [picked, setPicked] = useState({ linked, show: linked });
  if (linked !== picked.linked)
    setPicked({ linked, show: linked ?? picked.show });

  const view = views.find(name => name === picked.show) ?? 'all';
  const typed = useDeferredValue(text.trim());
  const items = useMemo(() => {
    const wanted = searchFor(typed);
    return typed
      ? lists[view].filter(item => wanted(textOf(item)))
      : lists[view];
  }, [lists, typed, view]);
  const keeps = navigate.mayOpen('NewStockItem');

  return {
    items,
    load,
    text,
    setText,
    view,
    bare: records.length === 0,
    searching: typed !== '',
    queueLength: useQueueLength(),
    views: views
      .filter(
        name => name !== 'archived' || name === view || lists[name].length > 0,
      )
      .map(value => ({
        value,
        label: t(`stock.list.views.${value}`, {
          total: format.number(lists[value].length),
        }),
      })),
    show(show: string) {
      setPicked({ linked, show });
      if (linked) navigate.to('Stock', { show });
    },
    create: keeps && {
      label: t('stock.actions.create'),
      icon: 'add' as const,
      onPress: () => navigate.to('NewStockItem'),
    },
    importing: keeps &&
      navigate.mayOpen('Import') && {
        label: t('stock.actions.import'),
        icon: 'spreadsheet' as const,
        onPress: () => navigate.to('Import', { kind: 'stock' }),
      },
  };
}
