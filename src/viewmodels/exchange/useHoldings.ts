import { useMemo } from 'react';
import { holds } from '@models/access/permissions';
import { readsAll } from '@models/access/reads';
import { importPermissions, type ImportKind } from '@models/exchange/calls';
import type { Holdings } from '@models/exchange/planImport';
import { useCatalogue, useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

const collections = { assets: 'assets', stock: 'stockItems' } as const;

export function useExchangeRights() {
  const { actor } = useMember();
  const exports = (['assets', 'stock'] as const).filter(kind =>
    readsAll(actor, collections[kind]),
  );
  return {
    exports,
    exportsOrders: readsAll(actor, 'orders'),
    imports: exports.filter(kind => holds(actor, importPermissions[kind])),
  };
}

/** The company's assets or stock items, with its places. */
export function useHoldings(kind: ImportKind) {
  const mayAddPlaces = holds(useMember().actor, 'place.manage');
  const { records, load } = useCatalogue(collections[kind]);
  const departments = useTable('departments');
  const locations = useTable('locations');
  const holdings = useMemo(
    (): Holdings => ({ records, departments, locations, mayAddPlaces }),
    [departments, locations, mayAddPlaces, records],
  );
  return { holdings, load };
}
