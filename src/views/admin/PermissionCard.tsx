import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import type { Permission } from '@models/access/permissions';
import {
  Badge,
  Card,
  CheckRow,
  Column,
  Divider,
  Icon,
  palette,
  Row,
  size,
  Text,
  type Glyph,
} from '@ui';
import type { PermissionGroup } from '@viewmodels/admin/permissionGroups';

const icons: Record<PermissionGroup['area'], Glyph> = {
  requests: 'request',
  orders: 'order',
  assets: 'asset',
  stock: 'stock',
  insight: 'dashboard',
  admin: 'admin',
};

interface Props {
  group: PermissionGroup;
  /** Left out, the card only shows. */
  onToggle?(permission: Permission, on: boolean): void;
}

export function PermissionCard({ group: { area, rows }, onToggle }: Props) {
  const held = rows.filter(row => row.on).length;
  return (
    <Card>
      <Row>
        <Icon name={icons[area]} size={24} />
        <Column grow>
          <Text role="heading" aria-level={2} kind="heading">
            {t(`admin.areas.${area}`)}
          </Text>
        </Column>
        <Badge
          tone={held > 0 ? 'blue' : 'slate'}
          label={t('admin.profiles.held', { held, all: rows.length })}
        />
      </Row>
      <Divider />
      <Column gap="none">
        {rows.map(({ permission, label, on, lock, hint }) =>
          onToggle && lock ? (
            <Row key={permission} accessible gap="md" style={styles.locked}>
              <Icon name="locked" size={24} color={palette.muted} />
              <Column gap="none" grow>
                <Text color={palette.muted}>{label}</Text>
                <Text kind="caption" color={palette.muted}>
                  {lock}
                </Text>
              </Column>
            </Row>
          ) : (
            <CheckRow
              key={permission}
              label={label}
              hint={onToggle && hint}
              value={on}
              disabled={!onToggle}
              onChange={next => onToggle?.(permission, next)}
            />
          ),
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  locked: { minHeight: size.target, paddingVertical: 4 },
});
