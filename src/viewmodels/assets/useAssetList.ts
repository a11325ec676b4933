import { useEffect, useMemo, useState } from 'react';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import {
  byTag,
  searchTextOf,
  siftAssets,
  type AssetView,
} from '@models/assets/listing';
import { idsWithin } from '@models/assets/locationTree';
import { lifecycles, type Asset } from '@models/assets/records';
import type { Routes } from '@navigation/params';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue, useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { usePlaceNames } from './usePlaceNames';

export interface AssetFilters {
  departmentIds: string[];
  locationId: string | null;
}

const NO_FILTERS: AssetFilters = { departmentIds: [], locationId: null };
const VIEWS = ['inService', ...lifecycles] as const;
const PREPARED_AT_ONCE = 200;

/** Prepares the search a little at a time, so that neither opening the list nor the first key pays for it. */
function usePreparedSearch(assets: Asset[]) {
  useEffect(() => {
    let done = 0;
    const timer = setInterval(() => {
      assets.slice(done, (done += PREPARED_AT_ONCE)).forEach(searchTextOf);
      if (done >= assets.length) clearInterval(timer);
    }, 16);
    return () => clearInterval(timer);
  }, [assets]);
}

/** They start as the user's own departments, unless a link asks for a place. */
function useAssetFilters({ departmentId, locationId }: Routes['Assets']) {
  const navigate = useNavigate();
  const { departmentIds } = useMember().user;
  const [filters, setFilters] = useState({ ...NO_FILTERS, departmentIds });
  useEffect(() => {
    if (!departmentId && !locationId) return;
    setFilters({
      departmentIds: departmentId ? [departmentId] : [],
      locationId: locationId ?? null,
    });
  }, [departmentId, locationId]);

  function change(next: AssetFilters) {
    setFilters(next);
    // The address would otherwise go on naming a filter that is no longer in force.
    if (departmentId || locationId) navigate.to('Assets', {});
  }
  return [filters, change] as const;
}

export function useAssetList(params: Routes['Assets']) {
  const { records, load } = useCatalogue('assets');
  const locations = useTable('locations');
  const namesOf = usePlaceNames();
  const [text, setText] = useState('');
  const [view, setView] = useState<AssetView>('inService');
  const [filters, setFilters] = useAssetFilters(params);

  const typed = text.trim();
  const sorted = useMemo(() => byTag(records), [records]);
  usePreparedSearch(sorted);
  const locationIds = useMemo(
    () =>
      filters.locationId ? idsWithin(locations, filters.locationId) : null,
    [filters.locationId, locations],
  );
  const { departmentIds } = filters;
  const assets = useMemo(
    () => siftAssets(sorted, { typed, view, departmentIds, locationIds }),
    [departmentIds, locationIds, sorted, typed, view],
  );

  const active = departmentIds.map(id => ({
    label: namesOf({ departmentId: id }).department,
    clear: () =>
      setFilters({
        ...filters,
        departmentIds: departmentIds.filter(other => other !== id),
      }),
  }));
  if (filters.locationId) {
    active.push({
      label: namesOf(filters).location,
      clear: () => setFilters({ ...filters, locationId: null }),
    });
  }
  const stopped = useMemo(
    () => sorted.filter(asset => asset.openDowntime),
    [sorted],
  );
  const views = VIEWS.map(value => {
    const sieve = { typed, view: value, departmentIds, locationIds };
    const count = value === 'inService' ? 0 : siftAssets(stopped, sieve).length;
    return {
      value,
      label: dotted(t(`assets.lifecycle.${value}`), count > 0 && String(count)),
    };
  });
  const searchIsNarrowed =
    typed !== '' && (active.length > 0 || view !== 'inService');

  return {
    assets,
    load,
    namesOf,
    hasAny: records.length > 0,
    search: { value: text, onChange: setText },
    views: {
      label: t('assets.list.state'),
      value: view,
      onChange: setView,
      choices: views,
    },
    // Active is nearly all of In service, so it is asked for under Filters.
    pills: views.filter(({ value }) => value !== 'active' || value === view),
    filters,
    setFilters,
    active,
    /** The way out of a list with no match. */
    widen: {
      label: t(
        searchIsNarrowed
          ? 'assets.list.searchEverywhere'
          : 'orders.list.clearFilters',
      ),
      onPress() {
        setFilters(NO_FILTERS);
        setView('inService');
        if (!searchIsNarrowed) setText('');
      },
    },
  };
}
