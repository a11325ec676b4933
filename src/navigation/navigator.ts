import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { Navigate } from '@viewmodels/core/useNavigate';
import { TABS } from './links';
import type { NamedRoute } from './route';

interface Setting {
  container: NavigationContainerRef<ParamListBase>;
  routes: NamedRoute[];
  desk: boolean;
  admits(route: NamedRoute): boolean;
}

export function navigatorFor({
  container,
  routes,
  desk,
  admits,
}: Setting): Navigate {
  const named = (name: string | undefined) =>
    routes.find(route => route.name === name);
  const isTab = (name: string | undefined) => Boolean(named(name)?.menu?.tab);
  const address = (name: string, params?: object): [string, object?] =>
    isTab(name) ? [TABS, { screen: name, params }] : [name, params];

  const replace = (name: string, params?: object) =>
    container.dispatch(StackActions.replace(...address(name, params)));

  function to(name: string, params?: object) {
    const current = container.getCurrentRoute();
    if (
      current?.name === name &&
      JSON.stringify(current.params ?? {}) === JSON.stringify(params ?? {})
    )
      return;
    // A phone returns to its tabs. A desk always moves forward, so that Back retraces every step.
    const returns = isTab(name) && (!desk || isTab(current?.name));
    container.dispatch(
      returns
        ? CommonActions.navigate(TABS, { screen: name, params }, { pop: true })
        : StackActions.push(...address(name, params)),
    );
  }

  return {
    to,
    replace,
    back() {
      if (container.canGoBack()) return container.goBack();
      const parent = named(named(container.getCurrentRoute()?.name)?.section);
      const fallback = parent && admits(parent) ? parent : routes[0];
      if (fallback) replace(fallback.name);
    },
    mayOpen(name) {
      const route = named(name);
      return route !== undefined && admits(route);
    },
  };
}
