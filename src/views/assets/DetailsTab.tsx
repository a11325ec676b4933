import { useState } from 'react';
import { capitalised, dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Asset } from '@models/assets/records';
import { Card, Fact, FactGrid, ListRow, offered, type Tool } from '@ui';
import { Halves } from '@ui/Halves';
import type { AssetLinks } from '@viewmodels/assets/useAsset';
import { useActions } from '@viewmodels/core/useActions';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useRecord } from '@viewmodels/core/useRecords';
import { LabelSheet } from '../exchange/LabelSheet';
import { AttachmentsCard } from '../media/AttachmentsCard';
import { ReasonSheet, StickerSheet } from './AssetSheets';

function Nameplate({ asset }: { asset: Asset }) {
  const format = useFormat();
  const { installDate, downtimeCostPerHour: cost } = asset;
  const facts = [
    ['category', 'category', asset.category],
    ['factory', 'manufacturer', asset.manufacturer],
    ['number', 'serial', asset.serial],
    [
      'money',
      'costShort',
      cost && t('assets.detail.perHour', { amount: format.money(cost) }),
    ],
    [
      'scheduled',
      'installDate',
      installDate && capitalised(format.day(installDate)),
    ],
    ['history', 'registered', capitalised(format.date(asset.createdAt))],
  ] as const;
  return (
    <Card>
      <FactGrid>
        {facts.map(([icon, field, value]) => (
          <Fact
            key={field}
            icon={icon}
            label={t(`assets.fields.${field}`)}
            value={value || t('assets.detail.notSet')}
          />
        ))}
      </FactGrid>
    </Card>
  );
}

function PlanRow({ planId }: { planId: string }) {
  const format = useFormat();
  const navigate = useNavigate();
  const { record: plan } = useRecord('plans', planId);
  return (
    <ListRow
      icon="plan"
      title={plan?.title ?? t('assets.detail.plan')}
      detail={
        plan &&
        dotted(
          t('planning.plans.every', { count: plan.intervalDays }),
          t(plan.active ? 'planning.plans.due' : 'planning.plans.off', {
            day: format.day(plan.nextDue),
          }),
        )
      }
      onPress={() => navigate.to('Plan', { planId })}
    />
  );
}

export function DetailsTab({
  asset,
  links,
}: {
  asset: Asset;
  links: AssetLinks;
}) {
  const { holds, may } = useActions();
  const { mayOpen } = useNavigate();
  const [sheet, setSheet] = useState<
    'label' | 'sticker' | 'retire' | 'reinstate' | null
  >(null);
  const task = { asset, onClose: () => setSheet(null) };

  const rows = offered<Tool & { detail?: string | null }>([
    links.plan,
    links.move,
    links.figures,
    links.ask,
    holds('label.export') && {
      icon: 'print',
      label: t('assets.detail.printLabel'),
      onPress: () => setSheet('label'),
    },
    may('asset.sticker') && {
      icon: 'qr',
      label: t(`assets.sticker.${asset.stickerCode ? 'bound' : 'title'}`),
      detail: asset.stickerCode,
      onPress: () => setSheet('sticker'),
    },
    may('asset.retire', asset) && {
      icon: 'archive',
      kind: 'danger',
      label: t('assets.reasons.retire.action'),
      onPress: () => setSheet('retire'),
    },
    may('asset.reinstate', asset) && {
      icon: 'restore',
      label: t('assets.reasons.reinstate.action'),
      onPress: () => setSheet('reinstate'),
    },
  ]);

  return (
    <>
      <Halves>
        <>
          <Nameplate asset={asset} />
          <AttachmentsCard ownerType="asset" ownerId={asset.id} />
        </>
        <>
          {mayOpen('Plan') && asset.planIds.length > 0 && (
            <Card rows>
              {asset.planIds.map(id => (
                <PlanRow key={id} planId={id} />
              ))}
            </Card>
          )}
          {rows.length > 0 && (
            <Card rows>
              {rows.map(({ label, kind, icon, detail, onPress }) => (
                <ListRow
                  key={label}
                  title={label}
                  tone={kind === 'danger' ? 'red' : undefined}
                  {...{ icon, detail, onPress }}
                />
              ))}
            </Card>
          )}
        </>
      </Halves>
      {sheet === 'label' && (
        <LabelSheet assetIds={[asset.id]} onClose={task.onClose} />
      )}
      {sheet === 'sticker' && <StickerSheet {...task} />}
      {(sheet === 'retire' || sheet === 'reinstate') && (
        <ReasonSheet action={sheet} {...task} />
      )}
    </>
  );
}
