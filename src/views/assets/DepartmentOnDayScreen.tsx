import { DayAndTime } from '@components/assets/fields';
import { SelectField } from '@components/fields';
import { dotted } from '@i18n/format';
import { entryAsset, stayText } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Routes } from '@navigation/params';
import {
  Card,
  Empty,
  List,
  ListRow,
  Note,
  Screen,
  SectionTitle,
  space,
} from '@ui';
import { useDepartmentOnDay } from '@viewmodels/assets/useDepartmentOnDay';
import { useNavigate } from '@viewmodels/core/useNavigate';

export function DepartmentOnDayScreen(params: Routes['DepartmentOnDay']) {
  const format = useFormat();
  const navigate = useNavigate();
  const { departments, fields, stays, assetCount, load, problem, exportAll } =
    useDepartmentOnDay(params.departmentId);
  const controls = (
    <>
      <Card>
        <SelectField
          unlabelled
          icon="department"
          label={t('assets.fields.department')}
          placeholder={t('assets.lookUp.chooseDepartment')}
          {...departments}
        />
        <DayAndTime {...fields} />
      </Card>
      <Note text={problem} />
      {assetCount > 0 && (
        <SectionTitle
          title={t('assets.count', { count: assetCount })}
          action={{
            icon: 'download',
            label: t('assets.log.export'),
            onPress: exportAll,
          }}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('assets.lookUp.whatWasHere')}
      width="form"
      scroll={false}
      controls={controls}
    >
      <List
        items={stays}
        load={load}
        gap={space.sm}
        renderItem={stay => {
          const { assetId, toLocationName } = stay.entry;
          return (
            <Card rows>
              <ListRow
                icon="asset"
                title={entryAsset(stay.entry)}
                detail={dotted(toLocationName, stayText(stay, format))}
                onPress={() =>
                  navigate.to('Asset', { assetId, tab: 'transfers' })
                }
              />
            </Card>
          );
        }}
        empty={
          <Empty
            icon="dateSearch"
            title={t(
              load ? 'assets.lookUp.nothing.title' : 'assets.lookUp.pickBoth',
            )}
            body={t(
              load
                ? 'assets.lookUp.nothing.body'
                : 'assets.lookUp.pickBothBody',
            )}
          />
        }
      />
    </Screen>
  );
}
