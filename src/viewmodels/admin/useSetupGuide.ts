import { adminQueries } from '@models/admin/queries';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useCatalogue, useQuery } from '../core/useRecords';

export const useSetsUp = () =>
  (['place.manage', 'asset.edit', 'user.manage'] as const).every(
    useActions().holds,
  );

/** The first steps of a new company. There is no `next` once all are done, or while that is not known. */
export function useSetupGuide() {
  const navigate = useNavigate();
  const departments = useCatalogue('departments');
  const locations = useCatalogue('locations');
  const assets = useCatalogue('assets');
  const colleagues = useCatalogue('colleagues');
  const alone = colleagues.records.length <= 1;
  const invitations = useQuery(
    alone && colleagues.load.live ? adminQueries.invitations() : null,
  );
  const team = alone ? invitations : colleagues;

  const steps = (
    [
      {
        key: 'department',
        icon: 'department',
        route: 'Departments',
        found: departments,
      },
      {
        key: 'location',
        icon: 'location',
        route: 'Locations',
        found: locations,
      },
      { key: 'asset', icon: 'asset', route: 'NewAsset', found: assets },
      { key: 'users', icon: 'invite', route: 'Users', found: team },
    ] as const
  ).map(({ route, found, ...step }) => ({
    ...step,
    done: found.records.length > 0,
    known: found.load.live,
    open: () => navigate.to(route),
  }));
  const known = colleagues.load.live && steps.every(step => step.known);

  return {
    steps,
    next: known ? steps.find(step => !step.done) : undefined,
    doneCount: steps.filter(step => step.done).length,
    importAssets:
      assets.records.length === 0 &&
      (() => navigate.to('Import', { kind: 'assets' })),
  };
}
