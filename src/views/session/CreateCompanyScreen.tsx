import { RegionFields } from '@components/admin/RegionFields';
import {
  EmailField,
  NewPasswordField,
} from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import { Button, Divider, Note, Text, TextField } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useCreateCompany } from '@viewmodels/session/useCreateCompany';
import { GateFrame } from './GateFrame';

export function CreateCompanyScreen() {
  const { form, needsAccount } = useCreateCompany();
  const navigate = useNavigate();
  return (
    <GateFrame title={t('session.create.title')}>
      <Text kind="note">{t('session.create.body')}</Text>
      <TextField
        label={t('session.create.name')}
        icon="person"
        autoComplete="name"
        required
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
      <TextField
        label={t('admin.company.name')}
        icon="company"
        required
        {...form.field('companyName')}
      />
      <RegionFields
        timeZone={form.field('timeZone')}
        currency={form.field('currency')}
        laborRate={form.field('laborRate')}
      />
      <Note text={form.problem} />
      <Button label={t('session.create.submit')} onPress={form.submit} />
      <Button
        kind="plain"
        icon="back"
        label={t('common.back')}
        onPress={navigate.back}
      />
    </GateFrame>
  );
}
