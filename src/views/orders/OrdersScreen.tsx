import { t } from '@i18n/translate';
import { Chips, Segments, useDesk } from '@ui';
import { useWorkTab } from '@viewmodels/orders/useWorkTab';
import { RequestList } from '../requests/RequestList';
import { OrderList } from './OrderList';

const DESK_VIEWS = ['overdue', 'closed'];

export function OrdersScreen({
  show,
  selectedId,
}: {
  show?: string;
  selectedId?: string;
}) {
  const desk = useDesk();
  const tab = useWorkTab(show);
  const {
    requestView,
    orderView,
    orderChoices,
    requestChoices,
    ordersChoice,
    requestsChoice,
  } = tab;
  const choosing = { label: t('orders.list.show'), onChange: tab.show };
  const both = orderChoices.length > 0;

  // The desk has no dark header to hold the segments, so Requests joins the pills.
  const deskChoices = [
    ...orderChoices.slice(0, 1),
    requestsChoice,
    ...orderChoices
      .slice(1)
      .filter(({ value }) => DESK_VIEWS.includes(value) || value === orderView),
  ];
  const frame = {
    title: tab.title,
    create: tab.create,
    selectedId,
    header: both && !desk && (
      <Segments
        {...choosing}
        choices={[ordersChoice, requestsChoice]}
        value={(requestView ? requestsChoice : ordersChoice).value}
      />
    ),
    pills: (
      <>
        {both && desk && (
          <Chips
            {...choosing}
            choices={deskChoices}
            value={requestView ? requestsChoice.value : orderView}
          />
        )}
        {!desk && !requestView && (
          <Chips
            scroll
            {...choosing}
            choices={orderChoices}
            value={orderView}
          />
        )}
        {requestView && requestChoices.length > 1 && (
          <Chips
            scroll
            {...choosing}
            choices={requestChoices}
            value={requestView}
          />
        )}
      </>
    ),
  };
  return requestView ? (
    <RequestList view={requestView} {...frame} />
  ) : (
    <OrderList view={orderView} {...frame} />
  );
}
