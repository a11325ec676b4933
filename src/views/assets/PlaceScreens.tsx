import { SyncBadge } from '@components/sync/SyncBadge';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import {
  Badge,
  Card,
  DeadEnd,
  Empty,
  List,
  ListRow,
  MenuSheet,
  Row,
  Screen,
  SearchBox,
  space,
  type Action,
} from '@ui';
import { usePlaces, type PlaceKind } from '@viewmodels/assets/usePlaces';
import { LabelSheet } from '../exchange/LabelSheet';
import { PlaceSheet } from './PlaceSheet';

const SEARCH_FROM = 10;
const DEEPEST_INDENT = 4;

function Places({ kind }: { kind: PlaceKind }) {
  const { rows, total, load, search, task, setTask, actionsFor, labelAll } =
    usePlaces(kind);
  const icon = kind === 'locations' ? 'location' : 'department';
  const close = () => setTask(null);
  const add: Action = {
    icon: 'add',
    label: t(`assets.places.${kind}.add`),
    onPress: () => setTask({ kind: 'add' }),
  };
  return (
    <Screen
      title={t(`assets.places.${kind}.title`)}
      width="form"
      scroll={false}
      controls={
        total >= SEARCH_FROM && (
          <Row>
            <SearchBox placeholder={t('assets.places.search')} {...search} />
          </Row>
        )
      }
      actions={[
        labelAll && {
          icon: 'print',
          label: t('assets.list.labels'),
          onPress: labelAll,
        },
        total > 0 && add,
      ]}
    >
      <List
        items={rows}
        load={load}
        gap={space.sm}
        renderItem={place => (
          <Card
            rows
            style={{
              marginLeft: Math.min(place.depth, DEEPEST_INDENT) * space.xl,
            }}
          >
            <ListRow
              icon={place.depth > 0 ? 'child' : icon}
              tone={place.archived ? 'slate' : undefined}
              title={place.name}
              detail={dotted(
                place.inside,
                t('assets.count', { count: place.assetIds.length }),
              )}
              aside={
                place.archived && !place.mark ? (
                  <Badge
                    tone="slate"
                    icon="archive"
                    label={t('assets.places.archived')}
                  />
                ) : (
                  <SyncBadge mark={place.mark} />
                )
              }
              onPress={() => setTask({ kind: 'menu', place })}
            />
          </Card>
        )}
        empty={
          total > 0 ? (
            <DeadEnd kind="noMatch" />
          ) : (
            <Empty
              icon={icon}
              title={t(`assets.places.${kind}.emptyTitle`)}
              body={t(`assets.places.${kind}.emptyBody`)}
              actions={[add]}
            />
          )
        }
      />
      {task?.kind === 'menu' && (
        <MenuSheet
          title={task.place.name}
          actions={actionsFor(task.place)}
          onClose={close}
        />
      )}
      {(task?.kind === 'add' || task?.kind === 'edit') && (
        <PlaceSheet {...task} kind={kind} onClose={close} />
      )}
      {task?.kind === 'labels' && <LabelSheet {...task} onClose={close} />}
    </Screen>
  );
}

export const DepartmentsScreen = () => <Places kind="departments" />;
export const LocationsScreen = () => <Places kind="locations" />;
