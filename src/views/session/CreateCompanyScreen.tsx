import {
  EmailField,
  NameField,
  NewPasswordField,
} from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import { Button, Divider, Text } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useCreateCompany } from '@viewmodels/session/useCreateCompany';
import { CompanyFields } from '../admin/CompanyFields';
import { GateFrame } from './GateFrame';

export function CreateCompanyScreen() {
  const { form, needsAccount } = useCreateCompany();
  const navigate = useNavigate();
  return (
    <GateFrame
      title={t('session.create.title')}
      form={form}
      submit={{ label: t('session.create.submit') }}
      foot={
        <Button
          kind="plain"
          icon="back"
          label={t('common.back')}
          onPress={navigate.back}
        />
      }
    >
      <Text kind="note">{t('session.create.body')}</Text>
      <NameField
        label={t('session.create.name')}
        autoComplete="name"
        {...form.field('name')}
      />
      {needsAccount && (
        <>
          <EmailField required {...form.field('email')} />
          <NewPasswordField
            label={t('session.password')}
            required
            {...form.field('password')}
          />
        </>
      )}
      <Divider />
      <CompanyFields name={form.field('companyName')} form={form} />
    </GateFrame>
  );
}
