import { useMemo } from 'react';
import { dotted } from '@i18n/format';
import { taggedName } from '@i18n/transferWords';
import { assetCatalogue } from '@models/assets/catalogue';
import type { AssetCard } from '@models/assets/records';
import { useTable } from './useRecords';
import { useMember } from './useWorkspace';

const { compare } = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

export const byLabel = (a: { label: string }, b: { label: string }) =>
  compare(a.label, b.label);

/** The assets that this user may look up, by id. */
export const useAssetCards = (): Readonly<Record<string, AssetCard>> =>
  useTable(assetCatalogue(useMember().actor));

/** Assets that can take new work. */
export function useAssetChoices() {
  const assets = useAssetCards();
  const locations = useTable('locations');
  return useMemo(
    () =>
      Object.values(assets)
        .filter(asset => asset.lifecycle !== 'retired')
        .map(asset => ({
          value: asset.id,
          label: taggedName(asset),
          hint: dotted(locations[asset.locationId]?.name, asset.category),
        }))
        .sort(byLabel),
    [assets, locations],
  );
}

export function useLocationChoices() {
  const locations = useTable('locations');
  return useMemo(
    () =>
      Object.values(locations)
        .filter(location => !location.archived)
        .map(({ id, name, parentId }) => ({
          value: id,
          label: name,
          hint: locations[parentId ?? '']?.name,
        }))
        .sort(byLabel),
    [locations],
  );
}

export function useDepartmentChoices() {
  const departments = useTable('departments');
  return useMemo(
    () =>
      Object.values(departments)
        .filter(department => !department.archived)
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort(byLabel),
    [departments],
  );
}
