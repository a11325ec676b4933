import type { ReactNode } from 'react';

export interface SheetFrameProps {
  label: string;
  /** Stays in view above and below what scrolls, where the platform allows. */
  top: ReactNode;
  bottom: ReactNode;
  /** Whether a swipe may dismiss it without asking. */
  swipeable: boolean;
  onRequestClose(): void;
  children: ReactNode;
}
