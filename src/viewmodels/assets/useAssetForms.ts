import { pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import { taken, takenAmong } from '@models/assets/keys';
import { commonestFirst } from '@models/assets/listing';
import { asSeen } from '@models/assets/moving';
import type { Asset } from '@models/assets/records';
import { retiringObstacle } from '@models/assets/retiring';
import { commands } from '@models/changes/catalogue';
import { accepted, type Result } from '@models/changes/refusal';
import { changedFields } from '@models/core/changedFields';
import { findByCode, labelledAmong } from '@models/scan/lookUp';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useActions } from '../core/useActions';
import { useCommandForm } from '../core/useCommandForm';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useTable } from '../core/useRecords';
import {
  useDepartmentChoices,
  useLocationChoices,
} from '../core/useSiteChoices';
import { useWorkspace } from '../core/useWorkspace';

export interface AssetTask {
  asset: Asset;
  onClose(): void;
}

const CATEGORY_CHIPS = 5;

export function useUsualCategories() {
  const assets = useTable('assets');
  return useMemo(
    () =>
      commonestFirst(Object.values(assets).map(asset => asset.category))
        .filter(Boolean)
        .slice(0, CATEGORY_CHIPS),
    [assets],
  );
}

function useTagCheck() {
  const assets = useTable('assets');
  return (id: string, tag: string) =>
    takenAmong('tag', assets, { id, tag }, asset => asset.tag);
}

const onlyOne = ([first, second]: { value: string }[]) =>
  first && !second ? first.value : null;

export function useNewAsset() {
  const navigate = useNavigate();
  const departments = useDepartmentChoices();
  const locations = useLocationChoices();
  const { outbox } = useWorkspace();
  const tagTaken = useTagCheck();
  const form = useEntryForm({
    schema: commands['asset.create'].input,
    initial: {
      assetId: useNewId(),
      tag: '',
      name: '',
      category: '',
      departmentId: onlyOne(departments),
      locationId: onlyOne(locations),
      manufacturer: '',
      serial: '',
      installDate: null,
      downtimeCostPerHour: 0,
    },
    send: async input =>
      tagTaken(input.assetId, input.tag) ??
      outbox.submit('asset.create', input),
    onDone(_entry, { assetId, tag }) {
      toast(t('assets.form.created', { tag }));
      navigate.replace('Asset', { assetId });
    },
  });
  useLeaveGuard(form);
  const mayAddPlaces = useActions().may('department.create');
  return { form, departments, locations, mayAddPlaces };
}

export function useAssetEditor(asset: Asset) {
  const navigate = useNavigate();
  const { outbox } = useWorkspace();
  const tagTaken = useTagCheck();
  const assetId = asset.id;
  const [initial] = useState({
    assetId,
    ...pick(asset, [
      'tag',
      'name',
      'category',
      'manufacturer',
      'serial',
      'installDate',
      'downtimeCostPerHour',
    ]),
  });
  const form = useEntryForm({
    schema: commands['asset.edit'].input,
    initial,
    async send(values): Promise<Result<unknown>> {
      const changed = changedFields(values, initial);
      return Object.keys(changed).length === 0
        ? accepted(null)
        : (tagTaken(assetId, changed.tag ?? asset.tag) ??
            outbox.submit('asset.edit', { ...changed, assetId }));
    },
    onDone(_entry, { tag }) {
      toast(t('assets.form.saved', { tag }));
      navigate.back();
    },
  });
  useLeaveGuard(form);
  return form;
}

export function useStickerForm({ asset, onClose }: AssetTask) {
  const { outbox } = useWorkspace();
  const { run } = useActions();
  const assets = useTable('assets');
  const locations = useTable('locations');
  const assetId = asset.id;
  const form = useEntryForm({
    schema: commands['asset.sticker'].input,
    initial: { assetId, code: asset.stickerCode ?? '' },
    async send(input): Promise<Result<unknown>> {
      const opens = findByCode(
        labelledAmong(Object.values(assets), Object.values(locations)),
        input.code ?? '',
      );
      return opens && opens.id !== assetId
        ? { ok: false, refusal: taken.sticker }
        : outbox.submit('asset.sticker', input);
    },
    onDone() {
      onClose();
      toast(t('assets.sticker.saved', { tag: asset.tag }));
    },
  });
  async function remove() {
    const done = t('assets.sticker.removed');
    if (await run('asset.sticker', { assetId, code: null }, done)) onClose();
  }
  return { form, remove: asset.stickerCode !== null && remove };
}

export type Reasoned = 'undoMove' | 'retire' | 'reinstate';

/** An entry of the log that needs only a reason. */
export function useReasonForm(action: Reasoned, { asset, onClose }: AssetTask) {
  const form = useCommandForm(`asset.${action}`, {
    initial: { ...asSeen(asset), reason: '' },
    onDone() {
      onClose();
      toast(t(`assets.reasons.${action}.done`, { tag: asset.tag }));
    },
  });
  const code = action === 'retire' ? retiringObstacle(asset) : null;
  return { form, obstacle: code && refusalText({ code }) };
}
