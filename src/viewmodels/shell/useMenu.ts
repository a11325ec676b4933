import { createContext, useContext } from 'react';
import type { Glyph } from '@ui/glyphs';

export interface MenuEntry {
  label: string;
  icon: Glyph;
  rank: number;
  tab?: boolean;
  phoneOnly?: boolean;
  active: boolean;
  useCount?(): number;
  open(): void;
}

export const MenuContext = createContext<MenuEntry[]>([]);

/** The main menu, without what the user's profile may not open. */
export const useMenu = () => useContext(MenuContext);

const useNoCount = () => 0;

export const useNewCount = ({ useCount = useNoCount }: MenuEntry) => useCount();
