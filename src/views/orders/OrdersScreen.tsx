import { useWorkTab } from '@viewmodels/orders/useWorkTab';
import { RequestList } from '../requests/RequestList';
import { OrderList } from './OrderList';

export function OrdersScreen({
  show,
  selectedId,
}: {
  show?: string;
  selectedId?: string;
}) {
  const tab = useWorkTab(show, selectedId);
  return tab.requestView ? (
    <RequestList tab={tab} view={tab.requestView} selectedId={selectedId} />
  ) : (
    <OrderList tab={tab} selectedId={selectedId} />
  );
}
