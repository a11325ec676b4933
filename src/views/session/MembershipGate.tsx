import type { ReactNode } from 'react';

export function MembershipGate({ children }: { children: ReactNode }) {
  return children;
}
