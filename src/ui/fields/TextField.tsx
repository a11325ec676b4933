import { useContext, useEffect, useRef, useState } from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { t } from '@i18n/translate';
import { IconButton } from '../Button';
import { useFormEnter } from '../foot';
import type { Glyph } from '../glyphs';
import { Icon } from '../Icon';
import { DialogShown } from '../overlays/Scrim';
import { Text } from '../Text';
import { elevation, palette, size, space } from '../tokens';
import { controlLook, Field, type FieldProps } from './Field';
import { InputKind } from './inputKind';

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'multiline'
      | 'inputMode'
      | 'autoComplete'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
    > {
  value: string | null | undefined;
  icon?: Glyph;
  secret?: boolean;
  /** Shown after the text, such as "h". */
  unit?: string;
  onChange(value: string): void;
  onBlur?(): void;
  /** The keyboard's Enter. Left out, only a real keyboard's submits the form. */
  onSubmit?(): unknown;
}

export function TextField(props: TextFieldProps) {
  const submitForm = useFormEnter();
  const {
    label,
    required,
    hint,
    error,
    unlabelled,
    value,
    icon,
    secret,
    unit,
    onChange,
    onBlur,
    onSubmit = props.multiline ? undefined : submitForm,
    ...input
  } = props;
  const Input = useContext(InputKind);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  const control = useRef<TextInput>(null);
  const claimsFocus = useContext(DialogShown) && input.autoFocus;
  useEffect(() => {
    if (claimsFocus) control.current?.focus();
  }, [claimsFocus]);
  return (
    <Field {...{ label, required, hint, error, unlabelled }}>
      <View
        style={[
          controlLook.box,
          focused && controlLook.focused,
          Boolean(error) && controlLook.faulty,
        ]}
      >
        {icon && (
          <View style={input.multiline && styles.topIcon}>
            <Icon name={icon} />
          </View>
        )}
        <Input
          ref={control}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          onSubmitEditing={onSubmit && (() => void onSubmit())}
          blurOnSubmit={onSubmit ? false : undefined}
          secureTextEntry={secret && !revealed}
          autoCapitalize={
            secret || input.inputMode === 'email' ? 'none' : undefined
          }
          placeholderTextColor={palette.muted}
          style={[controlLook.input, input.multiline && styles.tall]}
          {...input}
        />
        {unit ? (
          <Text kind="note" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {secret && (
          <IconButton
            icon={revealed ? 'hide' : 'show'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

interface SearchProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
}

/** Goes in a Row, beside its filter and scan buttons. */
export function SearchBox({ value, placeholder, onChange }: SearchProps) {
  const Input = useContext(InputKind);
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[controlLook.box, styles.search, focused && controlLook.focused]}
    >
      <Icon name="search" color={palette.muted} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={controlLook.input}
      />
      {value !== '' && (
        <IconButton
          icon="dismiss"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  topIcon: {
    alignSelf: 'flex-start',
    height: size.target,
    justifyContent: 'center',
  },
  tall: {
    minHeight: 92,
    maxHeight: 220,
    paddingVertical: 14,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: space.lg },
  search: {
    flex: 1,
    backgroundColor: palette.card,
    borderColor: palette.card,
    ...elevation.card,
  },
});
