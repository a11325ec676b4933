import { HomeScreen } from '@views/home/HomeScreen';
import { MoreScreen } from '@views/home/MoreScreen';
import type { HomeParams } from '../params/home';
import type { RouteTable } from '../route';

export const homeRoutes: RouteTable<HomeParams> = {
  Home: {
    screen: HomeScreen,
    path: '',
    title: 'home.title',
    permission: 'member',
    menu: { icon: 'home', rank: 10, tab: true },
  },
  More: {
    screen: MoreScreen,
    path: 'more',
    title: 'common.more',
    permission: 'member',
    menu: { icon: 'more', rank: 999, tab: true, phoneOnly: true },
  },
};
