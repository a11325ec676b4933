import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { assetCatalogue } from '@models/assets/catalogue';
import type { AssetCard } from '@models/assets/records';
import { useCatalogue, useTable } from '../core/useRecords';
import { useDepartmentChoices } from '../core/useSiteChoices';
import { useMember, useOnline } from '../core/useWorkspace';
import type { Labelled } from './useLabels';

/** Every asset in service, those of a department, or every location. */
export function useLabelScope() {
  const online = useOnline();
  const { records, load } = useCatalogue(assetCatalogue(useMember().actor));
  const locations = useTable('locations');
  const departments = useDepartmentChoices();
  const [scope, setScope] = useState<'assets' | 'locations'>('assets');
  const [departmentId, setDepartmentId] = useState<string | null>(null);

  const chosen = useMemo((): Labelled => {
    if (scope === 'locations')
      return {
        locationIds: Object.keys(locations).filter(
          id => !locations[id]?.archived,
        ),
      };
    const wanted = (asset: AssetCard) =>
      asset.lifecycle !== 'retired' &&
      (!departmentId || asset.departmentId === departmentId);
    return { assetIds: records.filter(wanted).map(({ id }) => id) };
  }, [departmentId, locations, records, scope]);

  return {
    load,
    chosen,
    empty: records.length + Object.keys(locations).length === 0,
    /** Assets are still arriving, and a file made now would lack them. */
    catchingUp: online && !load.live,
    scope: { value: scope, onChange: setScope },
    department: {
      choices: [
        { value: null, label: t('exchange.labels.everyDepartment') },
        ...departments,
      ],
      value: departmentId,
      onChange: setDepartmentId,
    },
  };
}
