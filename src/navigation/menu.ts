import { t } from '@i18n/translate';
import type { Navigate } from '@viewmodels/core/useNavigate';
import type { MenuEntry } from '@viewmodels/shell/useMenu';
import type { NamedRoute } from './route';
import { memberRoutes } from './routes';

export const menuFor = (
  navigate: Navigate,
  admits: (needs: Pick<NamedRoute, 'permission'>) => boolean,
  section: NamedRoute | undefined,
) =>
  memberRoutes
    .flatMap(({ name, title, menu }): MenuEntry | [] => {
      if (!menu || !navigate.mayOpen(name)) return [];
      const { without } = menu;
      return {
        ...menu,
        label: t(without && !admits(without) ? without.title : title),
        active: name === section?.name,
        open: () => navigate.to(name),
      };
    })
    .sort((a, b) => a.rank - b.rank);
