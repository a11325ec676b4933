import {
  DefaultTheme,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { LINK_SCHEME } from '@config/settings';
import { t } from '@i18n/translate';
import { palette } from '@ui';
import type { NamedRoute } from './route';

export const TABS = 'Tabs';

const pathsOf = (routes: NamedRoute[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** A link that was opened before signing in, and is followed afterwards. */
let deferredPath: string | null = null;

export const gateLinks = (
  routes: NamedRoute[],
): LinkingOptions<ParamListBase> => ({
  prefixes: [LINK_SCHEME],
  config: { screens: pathsOf(routes) },
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    if (!state) deferredPath = path;
    return state;
  },
});

export const memberLinks = (
  routes: NamedRoute[],
): LinkingOptions<ParamListBase> => ({
  prefixes: [LINK_SCHEME],
  config: {
    screens: {
      [TABS]: {
        screens: pathsOf(routes.filter(route => route.menu?.tab)),
      } as object,
      ...pathsOf(routes.filter(route => !route.menu?.tab)),
    },
  },
});

export function takeDeferredLink({ config }: LinkingOptions<ParamListBase>) {
  const path = deferredPath;
  deferredPath = null;
  return path ? getStateFromPath(path, config) : undefined;
}

export const containerLook = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.page },
  },
  documentTitle: {
    formatter: (options?: { title?: string }) =>
      [options?.title, t('common.appName')].filter(Boolean).join(' · '),
  },
};
