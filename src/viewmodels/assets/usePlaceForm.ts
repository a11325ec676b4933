import { useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { takenAmong } from '@models/assets/keys';
import { idsWithin } from '@models/assets/locationTree';
import { locationKey, ORDERS_PER_RENAME } from '@models/assets/places';
import { commands } from '@models/changes/catalogue';
import { newId } from '@services/device/ids';
import { toast } from '@ui/overlays/toast';
import { useEntryForm } from '../core/useEntryForm';
import { useTable } from '../core/useRecords';
import { useLocationChoices } from '../core/useSiteChoices';
import { useWorkspace } from '../core/useWorkspace';
import type { PlaceKind } from './usePlaces';

export interface PlaceFormProps {
  kind: PlaceKind;
  /** None, to add one. */
  id?: string;
  parentId?: string;
  onAdded?(id: string): void;
  onClose(): void;
}

const schema = commands['location.create'].input.omit({ locationId: true });

/** Adds or edits a department or a location. */
export function usePlaceForm(props: PlaceFormProps) {
  const { kind, id: editedId = '' } = props;
  const { outbox } = useWorkspace();
  const departments = useTable('departments');
  const locations = useTable('locations');
  const orders = useTable('orders');
  const edited = { departments, locations }[kind][editedId];
  const [id, setId] = useState(() => editedId || newId());
  const staysOpen = useRef(false);

  const ordersToRename = (field: 'department' | 'location', name: string) =>
    Object.values(orders)
      .filter(
        order =>
          order.open &&
          order[`${field}Id`] === id &&
          order[`${field}Name`] !== name,
      )
      .slice(0, ORDERS_PER_RENAME)
      .map(order => order.id);

  const saveDepartment = (name: string) =>
    takenAmong('department', departments, { id, name }, one => one.name) ??
    outbox.submit(edited ? 'department.rename' : 'department.create', {
      departmentId: id,
      name,
      orderIds: ordersToRename('department', name),
    });
  const saveLocation = (name: string, parentId: string | null) =>
    takenAmong('location', locations, { id, name, parentId }, locationKey) ??
    outbox.submit(edited ? 'location.edit' : 'location.create', {
      locationId: id,
      name,
      parentId,
      orderIds: ordersToRename('location', name),
    });

  const form = useEntryForm({
    schema,
    initial: {
      name: edited?.name ?? '',
      parentId: locations[editedId]?.parentId ?? props.parentId ?? null,
    },
    send: async ({ name, parentId }) =>
      kind === 'departments'
        ? saveDepartment(name)
        : saveLocation(name, parentId),
    onDone(_entry, { name, parentId }): void {
      toast(t('assets.places.saved', { name }));
      props.onAdded?.(id);
      if (!staysOpen.current) return props.onClose();
      setId(newId());
      form.reset({ name: '', parentId });
    },
  });

  const submitAnd = (stay: boolean) => () => {
    staysOpen.current = stay;
    return form.submit();
  };
  const own = editedId ? idsWithin(locations, editedId) : null;
  return {
    form: { ...form, submit: submitAnd(false) },
    addAnother: !edited && !props.onAdded && submitAnd(true),
    parents: useLocationChoices().filter(({ value }) => !own?.has(value)),
  };
}
