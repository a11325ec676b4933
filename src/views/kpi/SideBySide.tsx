import { Children, type ReactNode } from 'react';
import { Column, Row, useDesk } from '@ui';

/** Equal columns at a desk, and one under the other on a phone. */
export function SideBySide({ children }: { children: ReactNode }) {
  const desk = useDesk();
  if (!desk || Children.count(children) === 0) return children;
  return (
    <Row gap="md" align="stretch">
      {Children.map(children, child => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}
