import { routeList } from '../route';
import { adminRoutes } from './admin';
import { assetRoutes } from './assets';
import { assistantRoutes } from './assistant';
import { exchangeRoutes } from './exchange';
import { homeRoutes } from './home';
import { kpiRoutes } from './kpi';
import { mediaRoutes } from './media';
import { orderRoutes } from './orders';
import { planningRoutes } from './planning';
import { stockRoutes } from './stock';

export const memberRoutes = routeList({
  ...homeRoutes,
  ...orderRoutes,
  ...planningRoutes,
  ...assetRoutes,
  ...stockRoutes,
  ...kpiRoutes,
  ...assistantRoutes,
  ...mediaRoutes,
  ...exchangeRoutes,
  ...adminRoutes,
});
