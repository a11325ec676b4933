import type { ReactNode } from 'react';
import { assetName } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import type { WorkSite } from '@models/orders/terms';
import { Fact, FactBox, FactGrid } from '@ui';

/** Where the work is, on a list's card. */
export function SiteBoxes({ site }: { site: WorkSite }) {
  if (!site.locationName) return null;
  return (
    <FactGrid>
      {site.assetTag && (
        <FactBox
          label={t('orders.fields.asset')}
          value={site.assetTag}
          detail={site.assetName}
        />
      )}
      <FactBox
        label={t('orders.fields.location')}
        value={site.locationName}
        detail={site.departmentName}
      />
    </FactGrid>
  );
}

export interface SiteFactsProps {
  site: WorkSite;
  onAsset: ((assetId: string) => void) | false;
  children: ReactNode;
}

/** The facts of a summary card, led by where the work is. */
export function SiteFacts({ site, onAsset, children }: SiteFactsProps) {
  const { assetId } = site;
  return (
    <FactGrid>
      <Fact
        icon="tool"
        label={t('orders.fields.asset')}
        value={assetName(site) ?? t('orders.noAsset')}
        onPress={assetId !== null && onAsset && (() => onAsset(assetId))}
      />
      <Fact
        icon="location"
        label={t('orders.fields.location')}
        value={site.locationName ?? t('requests.noSite')}
      />
      {children}
    </FactGrid>
  );
}
