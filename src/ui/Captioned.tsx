import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string | null;
  detail?: string | null;
  color?: string;
  lines?: number;
}

/** A title over its detail, taking the room that is left in a row. */
export const Captioned = ({ title, detail, color, lines = 2 }: Props) => (
  <Column gap="none" grow>
    <Text kind="strong" color={color} lines={lines}>
      {title}
    </Text>
    {detail ? (
      <Text kind="caption" lines={detail.includes('\n') ? 2 * lines : lines}>
        {detail}
      </Text>
    ) : null}
  </Column>
);
