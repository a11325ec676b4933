import { DescriptionCard } from '@components/orders/DescriptionCard';
import { LaborRows } from '@components/orders/LaborRows';
import { SiteFacts } from '@components/orders/site';
import { RequestBadges } from '@components/requests/RequestCard';
import { RequestProgress } from '@components/requests/RequestProgress';
import { capitalised } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceRequest } from '@models/requests/records';
import { Card, Column, Fact, ListRow, Note, Screen, Text } from '@ui';
import { Halves } from '@ui/Halves';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useRequest } from '@viewmodels/requests/useRequest';
import { AttachmentsCard } from '../media/AttachmentsCard';
import { HeldNote } from '../sync/HeldNote';
import { ApproveSheet, RejectSheet } from './DecisionSheets';

function RequestFacts({ request }: { request: ServiceRequest }) {
  const format = useFormat();
  const { to, mayOpen } = useNavigate();
  return (
    <SiteFacts
      site={request}
      onAsset={mayOpen('Asset') && (assetId => to('Asset', { assetId }))}
    >
      <Fact
        icon="person"
        label={t('requests.detail.by')}
        value={request.createdByName}
      />
      <Fact
        icon="clock"
        label={t('requests.detail.when')}
        value={capitalised(format.dateTime(request.createdAt))}
      />
    </SiteFacts>
  );
}

function HeldWork({
  request: { heldLabor, heldSteps, status },
}: {
  request: ServiceRequest;
}) {
  if (heldLabor.length + heldSteps.length === 0) return null;
  return (
    <Card>
      <Text kind="heading">{t('requests.detail.heldWork')}</Text>
      {status === 'open' && (
        <Text kind="caption">{t('requests.detail.heldHint')}</Text>
      )}
      <LaborRows labor={heldLabor} />
      {heldSteps.map((step, index) => (
        <ListRow key={index} icon="confirm" tone="green" title={step} />
      ))}
    </Card>
  );
}

export function RequestScreen({ requestId }: { requestId: string }) {
  const { request, load, mark, deciding, unsent, actions, task, closeTask } =
    useRequest(requestId);
  if (!request) return <Screen title={t('requests.one')} load={load} />;
  const header = (
    <Card>
      <RequestBadges request={request} mark={mark} />
      <Text role="heading" aria-level={2} kind="heading">
        {request.title}
      </Text>
      <RequestFacts request={request} />
    </Card>
  );
  return (
    <Screen title={t('requests.one')} header={header} actions={actions}>
      <HeldNote mark={mark} />
      {deciding && (
        <Note
          tone="slate"
          icon="waiting"
          text={t('requests.detail.deciding')}
        />
      )}
      {request.followUpOf && (
        <Note
          tone="blue"
          icon="followUp"
          text={t('orders.detail.followUpOf', request.followUpOf)}
        />
      )}
      <Halves>
        <Column>
          <DescriptionCard text={request.description} />
          <HeldWork request={request} />
          <Card>
            <Text kind="heading">{t('requests.detail.progress')}</Text>
            {unsent ? (
              <Note
                tone="amber"
                icon="offline"
                title={t('requests.progress.unsent')}
                text={t('requests.progress.unsentHint')}
              />
            ) : (
              <RequestProgress request={request} />
            )}
          </Card>
        </Column>
        <AttachmentsCard ownerType="request" ownerId={requestId} />
      </Halves>
      {task === 'approve' && (
        <ApproveSheet request={request} onClose={closeTask} />
      )}
      {task === 'reject' && (
        <RejectSheet request={request} onClose={closeTask} />
      )}
    </Screen>
  );
}
