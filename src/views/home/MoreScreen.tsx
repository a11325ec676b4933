import { partition } from 'es-toolkit';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { Avatar, Badge, Card, ListRow, Screen } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useMember } from '@viewmodels/core/useWorkspace';
import {
  useMenu,
  useNewCount,
  type MenuEntry,
} from '@viewmodels/shell/useMenu';

/** The entries from this rank on are messages and housekeeping, not work on the plant. */
const HOUSEKEEPING = 100;

function MenuRow({ entry }: { entry: MenuEntry }) {
  const count = useNewCount(entry);
  return (
    <ListRow
      icon={entry.icon}
      title={entry.label}
      aside={count > 0 && <Badge tone="blue" label={String(count)} />}
      onPress={entry.open}
    />
  );
}

export function MoreScreen() {
  const { user, profile, company } = useMember();
  const navigate = useNavigate();
  const groups = partition(
    useMenu().filter(entry => !entry.tab),
    entry => entry.rank < HOUSEKEEPING,
  ).filter(entries => entries.length > 0);
  return (
    <Screen title={t('common.more')} width="form">
      <Card rows>
        <ListRow
          lead={<Avatar name={user.name} size={42} />}
          title={user.name}
          detail={dotted(profile.name, company.name)}
          onPress={() => navigate.to('Account')}
        />
      </Card>
      {groups.map((entries, index) => (
        <Card key={index} rows>
          {entries.map(entry => (
            <MenuRow key={entry.label} entry={entry} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
