import { t } from '@i18n/translate';
import type { RouteName } from '@navigation/params';
import type { Glyph } from '@ui/glyphs';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';

const pages = [
  {
    group: 'people',
    key: 'company',
    icon: 'company',
    route: 'CompanySettings',
  },
  { group: 'people', key: 'users', icon: 'people', route: 'Users' },
  { group: 'people', key: 'profiles', icon: 'profile', route: 'Profiles' },
  {
    group: 'plant',
    key: 'departments',
    icon: 'department',
    route: 'Departments',
  },
  { group: 'plant', key: 'locations', icon: 'location', route: 'Locations' },
  { group: 'plant', key: 'labels', icon: 'qr', route: 'Labels' },
] as const;

const imports = [
  { key: 'importAssets', kind: 'assets', permission: 'asset.edit' },
  { key: 'importStock', kind: 'stock', permission: 'stock.manage' },
] as const;

const listOf: Partial<Record<RouteName, RouteName>> = {
  User: 'Users',
  NewUser: 'Users',
  Profile: 'Profiles',
  NewProfile: 'Profiles',
};

export function useAdminMenu(selectedRoute: RouteName = 'Admin') {
  const navigate = useNavigate();
  const { holds } = useActions();
  const links = [
    ...pages
      .filter(({ route }) => navigate.mayOpen(route))
      .map(({ route, ...page }) => ({
        ...page,
        selected: route === (listOf[selectedRoute] ?? selectedRoute),
        open: () => navigate.to(route),
      })),
    ...imports
      .filter(({ permission }) => holds(permission))
      .map(({ key, kind }) => ({
        key,
        group: 'plant',
        icon: 'spreadsheet' as Glyph,
        selected: false,
        open: () => navigate.to('Import', { kind }),
      })),
  ];
  return (['people', 'plant'] as const)
    .map(group => ({
      title: t(`admin.groups.${group}`),
      links: links.filter(link => link.group === group),
    }))
    .filter(group => group.links.length > 0);
}
