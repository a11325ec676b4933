import type { ReactNode } from 'react';
import { Card, Row, Text } from '@ui';

/** A card headed by what it shows and what that comes to. */
export function TotalCard({
  title,
  total,
  children,
}: {
  title: string;
  total?: string | false;
  children: ReactNode;
}) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} kind="heading">
          {title}
        </Text>
        {total ? <Text kind="title">{total}</Text> : null}
      </Row>
      {children}
    </Card>
  );
}
