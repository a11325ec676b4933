import { RegionFields } from '@components/admin/RegionFields';
import { t } from '@i18n/translate';
import { FormCard, Note, TextField } from '@ui';
import { useCompanySettings } from '@viewmodels/admin/useCompanySettings';
import { AdminForm } from './AdminForm';

export function CompanyScreen() {
  const { form, relabelling } = useCompanySettings();
  return (
    <AdminForm title={t('admin.links.company.title')} form={form}>
      <FormCard
        icon="company"
        title={t('admin.company.card')}
        hint={t('admin.company.hint')}
      >
        <TextField
          label={t('admin.company.name')}
          icon="title"
          required
          {...form.field('name')}
        />
        <RegionFields
          timeZone={form.field('timeZone')}
          currency={form.field('currency')}
          laborRate={form.field('laborRate')}
        />
        {relabelling && (
          <Note
            tone="amber"
            title={t('admin.company.relabel.title')}
            text={t('admin.company.relabel.body', relabelling)}
          />
        )}
      </FormCard>
    </AdminForm>
  );
}
