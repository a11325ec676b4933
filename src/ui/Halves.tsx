import { Children, isValidElement, type ReactNode } from 'react';
import { Column, Row } from './layout';

/** Children side by side where each has its room, and otherwise one under the other. */
const sideBySide = (room: number, gap: 'md' | 'lg') =>
  function SideBySide({ children }: { children: ReactNode }) {
    const share = { flexGrow: 1, flexShrink: 1, flexBasis: room };
    return (
      <Row wrap gap={gap} align="stretch">
        {Children.map(
          children,
          child =>
            isValidElement(child) && <Column style={share}>{child}</Column>,
        )}
      </Row>
    );
  };

export const Halves = sideBySide(320, 'md');

/** For short fields. */
export const FieldRow = sideBySide(200, 'lg');
