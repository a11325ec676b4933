import { xor } from 'es-toolkit';
import { MoneyField, SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Chip, ChipsField, Field, Note, Row } from '@ui';
import { useProfileChoices } from '@viewmodels/admin/useProfiles';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { useDepartmentChoices } from '@viewmodels/core/useSiteChoices';
import { useMember } from '@viewmodels/core/useWorkspace';

const MOST_CHIPS = 9;

interface Props {
  form: FormWith<{
    profileId: string;
    departmentIds: string[];
    laborRate: number;
  }>;
  isSelf?: boolean;
}

export function PostFields({ form, isSelf }: Props) {
  const rate = useFormat().money(useMember().company.laborRate);
  const profiles = useProfileChoices();
  const departments = useDepartmentChoices();
  const ProfileField =
    profiles.length > MOST_CHIPS ? SelectField<string> : ChipsField<string>;
  const { value, error, onChange } = form.field('departmentIds');
  const chosen = value ?? [];
  const label = t('admin.users.departments');

  return (
    <>
      {isSelf ? (
        <Note tone="slate" icon="locked" text={t('admin.refusals.ownAccess')} />
      ) : (
        <ProfileField
          label={t('admin.profiles.one')}
          required
          choices={profiles}
          {...form.field('profileId')}
        />
      )}
      {departments.length > 0 && (
        <Field
          label={label}
          hint={t('admin.users.departmentsHint')}
          error={error}
        >
          <Row wrap role="group" aria-label={label}>
            <Chip
              role="checkbox"
              label={t('common.all')}
              selected={chosen.length === 0}
              onPress={() => onChange([])}
            />
            {departments.map(department => (
              <Chip
                key={department.value}
                role="checkbox"
                label={department.label}
                selected={chosen.includes(department.value)}
                onPress={() => onChange(xor(chosen, [department.value]))}
              />
            ))}
          </Row>
        </Field>
      )}
      <MoneyField
        label={t('admin.users.rate')}
        hint={t('admin.users.rateHint', { rate })}
        {...form.field('laborRate')}
      />
    </>
  );
}
