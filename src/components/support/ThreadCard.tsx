import { capitalised } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { SupportThread } from '@models/support/records';
import { Avatar, Badge, Card, Column, palette, Row, Text } from '@ui';

interface Props {
  thread: SupportThread & { unread: number };
  selected: boolean;
  onPress(): void;
}

export function ThreadCard({ thread, ...card }: Props) {
  const format = useFormat();
  const { userName, lastFrom, lastText, lastAt, unread } = thread;
  return (
    <Card {...card}>
      <Row gap="md" align="flex-start">
        <Avatar name={userName} size={42} />
        <Column gap="hair" grow>
          <Row>
            <Column grow>
              <Text kind="strong" lines={1}>
                {userName}
              </Text>
            </Column>
            <Text kind="small">{capitalised(format.ago(lastAt))}</Text>
          </Row>
          <Row>
            <Column grow>
              <Text
                kind="caption"
                lines={2}
                color={unread > 0 ? palette.text : undefined}
              >
                {lastFrom === 'support'
                  ? t('support.inbox.answered', { text: lastText })
                  : lastText}
              </Text>
            </Column>
            {unread > 0 && (
              <Badge
                tone="blue"
                label={t('support.unread', { count: unread })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
