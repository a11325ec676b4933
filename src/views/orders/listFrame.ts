import type { ReactNode } from 'react';
import type { Tool } from '@ui';

/** What the Orders tab puts around whichever list it shows. */
export interface ListFrame {
  title: string;
  create: Tool | false;
  header: ReactNode;
  pills: ReactNode;
  selectedId: string | undefined;
}
