import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import type { ChatMessage, Source } from '@models/assistant/records';
import {
  Badge,
  Column,
  Icon,
  Note,
  palette,
  size,
  space,
  Text,
  Touch,
  type Glyph,
} from '@ui';
import { Bubble } from '@ui/Chat';

const sourceIcons: Record<Source['kind'], Glyph> = {
  order: 'order',
  request: 'request',
  asset: 'asset',
  item: 'stock',
  plan: 'plan',
  guide: 'guide',
};

export const DangerNote = ({ text }: { text: ChatMessage['warning'] }) => (
  <Note icon="danger" title={t('assistant.safetyFirst')} text={text} />
);

interface Props {
  message: ChatMessage;
  onOpen(source: Source): unknown;
}

export function ReplyBubble({ message, onOpen }: Props) {
  const { text, warning, intent, sources = [] } = message;
  return (
    <>
      <DangerNote text={warning} />
      <Bubble
        text={text}
        lead={
          intent === 'question' && (
            <Badge
              tone="violet"
              icon="assistant"
              label={t('assistant.suggestion')}
            />
          )
        }
      >
        {sources.length > 0 && (
          <Column gap="none" style={styles.sources}>
            {sources.map(source => (
              <Touch
                key={source.id}
                role="link"
                onPress={() => onOpen(source)}
                style={styles.source}
              >
                <Icon name={sourceIcons[source.kind]} size={18} />
                <Column gap="none" style={styles.label}>
                  <Text kind="strong" color={palette.accent} lines={2}>
                    {source.label}
                  </Text>
                  {source.detail ? (
                    <Text kind="caption" lines={2}>
                      {source.detail}
                    </Text>
                  ) : null}
                </Column>
                <Icon name="next" size={18} color={palette.muted} />
              </Touch>
            ))}
          </Column>
        )}
      </Bubble>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { marginTop: space.xs, marginBottom: -space.sm },
  source: {
    minHeight: size.target - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
