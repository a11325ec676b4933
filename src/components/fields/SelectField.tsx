import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { searchableText, searchFor } from '@models/core/words';
import {
  Column,
  Field,
  Icon,
  palette,
  PickButton,
  Row,
  Sheet,
  size,
  space,
  Text,
  TextField,
  Touch,
  useDesk,
  type Action,
  type Choice,
  type ChoosingProps,
  type FieldProps,
  type Glyph,
} from '@ui';

const SEARCH_FROM = 8;
const MOST_SHOWN = 50;

interface ChoiceSheetProps<Value> extends ChoosingProps<Value> {
  /** What to say when there is nothing to choose from. */
  emptyText?: string;
  /** Such as adding what is missing. */
  action?: Action | false;
  onClose(): void;
}

/** One of many choices, with search. */
export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  emptyText,
  action,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  const desk = useDesk();
  const [typed, setTyped] = useState('');
  const searching = typed !== '';
  const texts = useMemo(
    () =>
      searching
        ? choices.map(choice => searchableText(choice.label, choice.hint ?? ''))
        : [],
    [choices, searching],
  );
  const wanted = searchFor(typed);
  const found = choices.filter((_, index) => wanted(texts[index] ?? ''));
  const leaving = (then: () => unknown) => () => {
    onClose();
    return then();
  };
  const choose = (choice: Choice<Value>) =>
    leaving(() => onChange(choice.value));
  const [best] = found;

  return (
    <Sheet
      title={label}
      onClose={onClose}
      actions={[
        action && { ...action, kind: 'soft', onPress: leaving(action.onPress) },
      ]}
      controls={
        choices.length >= SEARCH_FROM && (
          <TextField
            unlabelled
            label={t('common.search')}
            placeholder={t('common.search')}
            icon="search"
            autoFocus={desk}
            autoCorrect={false}
            value={typed}
            onChange={setTyped}
            onSubmit={desk && searching && best ? choose(best) : undefined}
          />
        )
      }
    >
      <Column role="radiogroup" aria-label={label} gap="none">
        {found.slice(0, MOST_SHOWN).map(choice => (
          <Touch
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            onPress={choose(choice)}
          >
            <Row gap="md" style={styles.choice}>
              {choice.icon && <Icon name={choice.icon} />}
              <Column gap="none" grow>
                <Text>{choice.label}</Text>
                {choice.hint ? <Text kind="caption">{choice.hint}</Text> : null}
              </Column>
              <Icon
                name={choice.value === value ? 'chosen' : 'unchosen'}
                size={22}
                color={choice.value === value ? palette.accent : palette.muted}
              />
            </Row>
          </Touch>
        ))}
      </Column>
      {found.length === 0 && (
        <Text kind="note">
          {searching
            ? t('common.states.noMatch.title')
            : (emptyText ?? t('common.noChoices'))}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text kind="caption">
          {t('common.moreChoices', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}

interface SelectProps<Value>
  extends FieldProps, Omit<ChoiceSheetProps<Value>, 'onClose'> {
  icon?: Glyph;
  placeholder?: string;
  onClear?(): void;
}

export function SelectField<Value>(props: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = props.choices.find(choice => choice.value === props.value);
  return (
    <Field {...props}>
      <PickButton
        {...props}
        text={chosen?.label}
        faulty={Boolean(props.error)}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: size.field, paddingVertical: space.xs },
});
