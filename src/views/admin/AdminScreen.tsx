import { Fragment } from 'react';
import { t } from '@i18n/translate';
import type { RouteName } from '@navigation/params';
import { Card, ListRow, Screen, Text } from '@ui';
import { useAdminMenu } from '@viewmodels/admin/useAdminMenu';

export function AdminScreen({ selectedRoute }: { selectedRoute?: RouteName }) {
  const groups = useAdminMenu(selectedRoute);
  return (
    <Screen title={t('admin.title')} width="form">
      {groups.map(({ title, links }) => (
        <Fragment key={title}>
          <Text role="heading" aria-level={2} kind="overline">
            {title}
          </Text>
          {links.map(({ key, icon, selected, open }) => (
            <Card key={key} rows selected={selected}>
              <ListRow
                icon={icon}
                title={t(`admin.links.${key}.title`)}
                detail={t(`admin.links.${key}.hint`)}
                onPress={open}
              />
            </Card>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
