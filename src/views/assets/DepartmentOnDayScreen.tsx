import { DayAndTime } from '@components/assets/fields';
import { SelectField } from '@components/fields';
import { dotted } from '@i18n/format';
import { entryAsset, stayText } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Stay } from '@models/assets/stays';
import type { Routes } from '@navigation/params';
import {
  Card,
  Column,
  Empty,
  List,
  ListRow,
  Loaded,
  Note,
  Screen,
  SectionTitle,
  space,
  type Load,
} from '@ui';
import { useDepartmentOnDay } from '@viewmodels/assets/useDepartmentOnDay';
import { useNavigate } from '@viewmodels/core/useNavigate';

/** An empty list is drawn afresh, which would take the focus from a date that is being typed. */
const NO_STAY = [{ id: 'none', entry: null }];

function StayCard({ stay }: { stay: Stay }) {
  const navigate = useNavigate();
  const { assetId, toLocationName } = stay.entry;
  return (
    <Card rows>
      <ListRow
        icon="asset"
        title={entryAsset(stay.entry)}
        detail={dotted(stayText(stay, useFormat()), toLocationName)}
        onPress={() => navigate.to('Asset', { assetId, tab: 'transfers' })}
      />
    </Card>
  );
}

const NoStay = ({ load }: { load: Load | undefined }) =>
  load ? (
    <Loaded load={load}>
      <Empty
        icon="dateSearch"
        title={t('assets.lookUp.nothing.title')}
        body={t('assets.lookUp.nothing.body')}
      />
    </Loaded>
  ) : (
    <Empty
      icon="dateSearch"
      title={t('assets.lookUp.pickBoth')}
      body={t('assets.lookUp.pickBothBody')}
    />
  );

export function DepartmentOnDayScreen(params: Routes['DepartmentOnDay']) {
  const { departments, fields, stays, assetCount, load, problem, exportAll } =
    useDepartmentOnDay(params.departmentId);
  const question = (
    <Column style={{ paddingTop: space.lg }}>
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
    </Column>
  );
  return (
    <Screen title={t('assets.lookUp.whatWasHere')} width="form" scroll={false}>
      <List
        items={[...(stays.length > 0 ? stays : NO_STAY)]}
        gap={space.sm}
        header={question}
        renderItem={stay =>
          stay.entry ? <StayCard stay={stay} /> : <NoStay load={load} />
        }
        empty={null}
      />
    </Screen>
  );
}
