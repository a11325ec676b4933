import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';

/** Its children side by side where there is room, and otherwise one under the other. */
export const Halves = ({ children }: { children: ReactNode }) => (
  <Row wrap gap="md" align="stretch">
    {Children.map(
      children,
      child =>
        isValidElement(child) && <Column style={styles.half}>{child}</Column>,
    )}
  </Row>
);

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
