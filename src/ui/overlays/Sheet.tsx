import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { ButtonRow, IconButton, offered } from '../Button';
import { footActions, SubmitAction, submitAction, type Foot } from '../foot';
import { Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { Text } from '../Text';
import { space } from '../tokens';
import { confirmDiscard } from './confirm';
import { LeaveGuard, type Typing } from './confirmLeaving';
import { SheetFrame } from './SheetFrame';

interface Props extends Foot {
  title: string;
  subtitle?: string;
  /** Under the title, and not scrolled away: a search box. */
  controls?: ReactNode;
  /** Closing or leaving asks first while it holds typed text. */
  form?: Foot['form'] & Typing;
  onClose(): void;
  children?: ReactNode;
}

/** A short task over the screen: a sheet on a phone, a dialog at a desk. It is open while mounted. */
export function Sheet({
  title,
  subtitle,
  controls,
  onClose,
  children,
  ...foot
}: Props) {
  const { problem, dirty } = foot.form ?? {};
  const actions = footActions(foot);
  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  const top = (
    <Column gap="sm">
      <Row style={styles.titleRow}>
        <Column gap="none" grow style={styles.titles}>
          <Text role="heading" aria-level={2} kind="title">
            {title}
          </Text>
          {subtitle ? (
            <Text kind="caption" lines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="dismiss"
          label={t('common.dismiss')}
          onPress={close}
        />
      </Row>
      {controls}
    </Column>
  );
  const bottom = (actions.length > 0 || Boolean(problem)) && (
    <Column>
      <Note text={problem} />
      <ButtonRow actions={actions} />
    </Column>
  );
  return (
    <SubmitAction value={submitAction(foot)}>
      {foot.form && <LeaveGuard form={foot.form} />}
      <SheetFrame
        label={title}
        top={top}
        bottom={bottom}
        swipeable={!dirty}
        onRequestClose={close}
      >
        {children}
      </SheetFrame>
    </SubmitAction>
  );
}

/** A list of further actions. Choosing one closes it. */
export function MenuSheet({
  title,
  actions,
  onClose,
}: Pick<Props, 'title' | 'actions' | 'onClose'>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {offered(actions).map(({ label, icon, kind, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={kind === 'danger' ? 'red' : undefined}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -space.md },
  titles: { paddingVertical: space.xs },
});
