import { createContext, useContext } from 'react';
import type { RouteName, Routes } from '@navigation/params';
import { provided } from './useWorkspace';

type Go = <Name extends RouteName>(
  name: Name,
  ...params: object extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
) => void;

export interface Navigate {
  to: Go;
  /** Opens a screen in place of this one, as a form does with the record that it made. */
  replace: Go;
  back(): void;
  /** Whether the user's profile admits them to a screen. */
  mayOpen(name: RouteName): boolean;
}

export const NavigateContext = createContext<Navigate | null>(null);

export const useNavigate = () =>
  provided(useContext(NavigateContext), 'navigator');
