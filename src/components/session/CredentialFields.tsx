import { t } from '@i18n/translate';
import { TextField, type TextFieldProps } from '@ui';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

export const NameField = (props: Props) => (
  <TextField
    label={t('admin.users.name')}
    icon="person"
    autoCapitalize="words"
    required
    {...props}
  />
);

export const EmailField = (props: Props) => (
  <TextField
    label={t('session.email')}
    placeholder={t('session.emailPlaceholder')}
    icon="email"
    inputMode="email"
    autoComplete="username"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = (props: Props) => (
  <TextField
    label={t('session.password')}
    icon="password"
    secret
    autoComplete="current-password"
    autoCorrect={false}
    {...props}
  />
);

export const NewPasswordField = (props: Props) => (
  <PasswordField
    label={t('session.newPassword')}
    hint={t('session.passwordHint')}
    autoComplete="new-password"
    {...props}
  />
);
