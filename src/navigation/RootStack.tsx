import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  useNavigationState,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { t } from '@i18n/translate';
import { FocusScope, useDesk } from '@ui';
import { TabBar } from '@views/shell/TabBar';
import { TABS } from './links';
import type { NamedRoute } from './route';
import { RouteView } from './RouteView';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };

/** A day at the desk piles up hundreds of screens. Only the first, the latest few and forms with unsaved typing stay mounted. */
const SCREENS_KEPT = 4;

function WhileRecent({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const old = useNavigationState(({ routes }) =>
    routes.slice(1, -SCREENS_KEPT).some(route => route.key === key),
  );
  const unsaved = usePreventRemoveContext().preventedRoutes[key]?.preventRemove;
  return old && !unsaved ? null : children;
}

function ScreenFocus({
  list,
  children,
}: {
  list: boolean;
  children: ReactNode;
}) {
  const inPane = useDesk() && list;
  return (
    <FocusScope hidden={!useIsFocused()} leads={!inPane}>
      {children}
    </FocusScope>
  );
}

const screenOf = (route: NamedRoute) => ({
  name: route.name,
  options: { title: t(route.title) },
  children: ({ route: { params } }: { route: { params?: object } }) => (
    <ScreenFocus list={Boolean(route.listHint)}>
      <RouteView route={route} params={params} />
    </ScreenFocus>
  ),
});

function Tabs({ routes }: { routes: NamedRoute[] }) {
  const desk = useDesk();
  // Tabs that are mounted again have lost their state, and ignore params that they have used once.
  const { screen }: { screen?: string } = useRoute().params ?? {};
  return (
    <Tab.Navigator
      initialRouteName={screen}
      backBehavior="fullHistory"
      screenOptions={NO_HEADER}
      tabBar={() => !desk && <TabBar />}
    >
      {routes.map(route => (
        <Tab.Screen key={route.name} {...screenOf(route)} />
      ))}
    </Tab.Navigator>
  );
}

export function RootStack({ routes }: { routes: NamedRoute[] }) {
  const tabs = routes.filter(route => route.menu?.tab);
  return (
    <Stack.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <WhileRecent>{children}</WhileRecent>}
    >
      {tabs.length > 0 && (
        <Stack.Screen name={TABS}>{() => <Tabs routes={tabs} />}</Stack.Screen>
      )}
      {routes
        .filter(route => !route.menu?.tab)
        .map(route => (
          <Stack.Screen key={route.name} {...screenOf(route)} />
        ))}
    </Stack.Navigator>
  );
}
