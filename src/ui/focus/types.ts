import type { ReactNode } from 'react';

export interface FocusScopeProps {
  /** Mounted, but under another screen. */
  hidden?: boolean;
  /** The one that the keyboard goes to, of the screens that stand side by side. */
  leads: boolean;
  children: ReactNode;
}
