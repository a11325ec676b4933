import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface Props {
  title: string;
  hint?: string;
  total?: string | false | null;
  /** Grows to the height of the card beside it. */
  fills?: boolean;
  children: ReactNode;
}

/** A card headed by what it shows and what that comes to. */
export function TotalCard({ title, hint, total, fills, children }: Props) {
  return (
    <Card style={fills && styles.fills}>
      <Column gap="none">
        <Row wrap justify="space-between">
          <Text role="heading" aria-level={2} kind="heading">
            {title}
          </Text>
          {total ? <Text kind="title">{total}</Text> : null}
        </Row>
        {hint ? <Text kind="caption">{hint}</Text> : null}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ fills: { flexGrow: 1 } });
