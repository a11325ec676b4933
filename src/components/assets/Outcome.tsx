import { Column, IconPlate, Row, Text } from '@ui';
import type { Look } from '../orders/badges';

/** How a job on many records went, at the head of its card. */
export const Outcome = ({
  title,
  detail,
  ...look
}: Look & { title: string; detail: string }) => (
  <Row gap="md">
    <IconPlate {...look} size={52} round />
    <Column gap="none" grow aria-live="polite">
      <Text role="heading" aria-level={2} kind="title">
        {title}
      </Text>
      <Text kind="note">{detail}</Text>
    </Column>
  </Row>
);
