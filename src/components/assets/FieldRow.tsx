import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@ui';

/** Short fields side by side, as far as they fit. */
export const FieldRow = ({ children }: { children: ReactNode }) => (
  <Row wrap gap="lg" align="flex-start">
    {Children.map(children, field => (
      <Column style={styles.field}>{field}</Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 200, minWidth: 0 },
});
