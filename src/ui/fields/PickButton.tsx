import { StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import { IconButton } from '../Button';
import type { Glyph } from '../glyphs';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { palette, size, space } from '../tokens';
import { Touch } from '../Touch';
import { controlLook } from './Field';

interface Props {
  label: string;
  icon?: Glyph;
  text: string | undefined;
  placeholder?: string;
  faulty?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** A field that opens a picker when tapped. */
export function PickButton({
  label,
  icon,
  text,
  placeholder = t('common.choose'),
  faulty,
  onPress,
  onClear,
}: Props) {
  const clearable = Boolean(text) && onClear;
  return (
    <View style={[controlLook.box, faulty && controlLook.faulty]}>
      <Touch
        aria-label={`${label}: ${text || placeholder}`}
        onPress={onPress}
        style={styles.face}
      >
        {icon && <Icon name={icon} />}
        <Text
          lines={1}
          color={text ? palette.text : palette.muted}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        {!clearable && <Icon name="expand" color={palette.soft} />}
      </Touch>
      {clearable && (
        <IconButton
          icon="dismiss"
          label={t('common.clearField', { label })}
          onPress={clearable}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: space.md,
  },
  text: { flex: 1, fontSize: 16 },
});
