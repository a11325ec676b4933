import type { ReactNode } from 'react';
import { t } from '@i18n/translate';
import { Note, Screen, type Action } from '@ui';
import { useOnline } from '@viewmodels/core/useWorkspace';

interface Props {
  title: string;
  header?: ReactNode;
  width?: 'form' | 'page';
  form: { problem: string | null; submit(): unknown };
  /** In place of a plain Save. */
  submit?: Partial<Omit<Action, 'onPress'>>;
  /** Beside it. */
  other?: Action | false;
  children: ReactNode;
}

/** A form that the server must answer, so it says before the typing when there is no connection. */
export function AdminForm({ submit, other, children, ...screen }: Props) {
  const online = useOnline();
  return (
    <Screen
      width="form"
      {...screen}
      actions={[other]}
      submit={{ label: t('common.save'), icon: 'confirm', ...submit }}
    >
      {!online && (
        <Note tone="amber" icon="offline" text={t('admin.needsConnection')} />
      )}
      {children}
    </Screen>
  );
}
