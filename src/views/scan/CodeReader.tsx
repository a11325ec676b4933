import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import {
  Button,
  Column,
  corner,
  ListRow,
  Note,
  palette,
  Row,
  space,
  Text,
  TextField,
  useDesk,
} from '@ui';
import {
  useCodeLookUp,
  type ScanHandlers,
} from '@viewmodels/scan/useCodeLookUp';
import { CameraStage } from './CameraStage';

export interface ReaderProps extends ScanHandlers {
  /** Keeps the camera open after a read, and shows this line, such as "3 assets". */
  tally?: string;
  onClose(): void;
}

interface Props extends ReaderProps {
  paused?: boolean;
  /** How far below the top of the window it starts. */
  offset?: number;
}

/** The camera, over a panel where the tag can always be typed instead. */
export function CodeReader({
  tally,
  paused,
  offset = 0,
  onClose,
  ...handlers
}: Props) {
  const desk = useDesk();
  const { top, bottom } = useSafeAreaInsets();
  const { read, tag, suggestions, choose, lastFound, miss } =
    useCodeLookUp(handlers);
  const binding = Boolean(handlers.onCode);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={styles.reader}
    >
      <CameraStage
        paused={paused}
        clearance={offset > 0 ? 0 : top}
        onRead={read}
        onClose={onClose}
      >
        <Column
          style={[
            styles.panel,
            desk ? styles.floating : { paddingBottom: bottom + space.xl },
          ]}
        >
          {miss && <Note {...miss} />}
          {suggestions.length > 0 && (
            <Column gap="none">
              {suggestions.map(thing => (
                <ListRow
                  key={thing.id}
                  icon={thing.kind}
                  title={thing.name}
                  onPress={() => choose(thing)}
                />
              ))}
            </Column>
          )}
          <Column gap="xs">
            <Text kind="strong">{t('scan.tag')}</Text>
            <Row align="flex-start">
              <Column grow>
                <TextField
                  unlabelled
                  icon="keyboard"
                  label={t('scan.tag')}
                  placeholder={t(
                    binding ? 'scan.stickerPlaceholder' : 'scan.tagPlaceholder',
                  )}
                  autoCapitalize="none"
                  autoCorrect={false}
                  autoFocus={desk}
                  {...tag}
                />
              </Column>
              <Button
                kind={tally ? 'soft' : 'main'}
                label={t(binding ? 'scan.use' : 'scan.find')}
                onPress={tag.onSubmit}
              />
            </Row>
          </Column>
          {tally ? (
            <Row>
              <Column aria-live="polite" gap="none" grow>
                <Text kind="heading">{tally}</Text>
                {lastFound && (
                  <Text kind="caption" lines={1}>
                    {lastFound}
                  </Text>
                )}
              </Column>
              <Button
                icon="confirm"
                label={t('common.done')}
                onPress={onClose}
              />
            </Row>
          ) : null}
        </Column>
      </CameraStage>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, backgroundColor: palette.card },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    alignSelf: 'center',
    padding: space.xl,
    borderTopLeftRadius: corner.header,
    borderTopRightRadius: corner.header,
    backgroundColor: palette.card,
  },
  floating: { marginBottom: space.xxl, borderRadius: corner.header },
});
