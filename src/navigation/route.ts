import type { ComponentType } from 'react';
import type { TextKey } from '@i18n/translate';
import type { Requirement } from '@models/access/permissions';
import type { Glyph } from '@ui';
import type { RouteName, Routes } from './params';

export interface Route<Params = object> {
  /** Gets the route's parameters as props. A desk list also gets `selectedId` and `selectedRoute`. */
  screen: ComponentType<Params>;
  path: string;
  title: TextKey;
  permission: Requirement;
  /** Puts it in the rail at a desk, and in the tab bar or under More on a phone. */
  menu?: {
    icon: Glyph;
    rank: number;
    tab?: boolean;
    phoneOnly?: boolean;
    /** What it is called for those who lack a permission. */
    without?: { permission: Requirement; title: TextKey };
    /** A hook that counts what is new there. */
    useCount?(): number;
  };
  /** At a desk it is the list beside its section's screens. This is said until one is picked. */
  listHint?: TextKey;
  /** The menu entry that it belongs under. */
  section?: RouteName;
  /** At a desk: 'detail' is what the list opens, and 'wide' hides the list. */
  desk?: 'detail' | 'wide';
}

export type RouteTable<Params = Routes> = {
  [Name in keyof Params]?: Route<Params[Name]>;
};

export const routeList = (table: RouteTable) =>
  Object.entries(table).map(([name, route]) => ({
    ...(route as Route),
    name: name as RouteName,
  }));

export type NamedRoute = ReturnType<typeof routeList>[number];
