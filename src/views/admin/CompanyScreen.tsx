import { t } from '@i18n/translate';
import { FormCard, Note } from '@ui';
import { useCompanySettings } from '@viewmodels/admin/useCompanySettings';
import { AdminForm } from './AdminForm';
import { CompanyFields } from './CompanyFields';

export function CompanyScreen() {
  const { form, relabelling } = useCompanySettings();
  return (
    <AdminForm title={t('admin.links.company.title')} form={form}>
      <FormCard
        icon="company"
        title={t('admin.company.card')}
        hint={t('admin.company.hint')}
      >
        <CompanyFields name={form.field('name')} form={form} />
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
