import { t } from '@i18n/translate';
import type { AdminScene } from '@models/admin/authority';
import { needsItsAssignee, releaseOrders } from '@models/admin/releaseOrders';
import { orderQueries } from '@models/orders/queries';
import { ask } from '../data/database';
import type { Administer } from './administer';

/** Makes a change that may stop these users from working, and releases their orders in the same transaction. */
export async function releasingOrders(
  { companyId, userIds }: { companyId: string; userIds: string[] },
  administer: Administer,
  change: (scene: AdminScene) => unknown,
) {
  const reason = t('admin.users.releaseReason');
  async function assignedOrderIds() {
    const orders = await Promise.all(
      userIds.map(id => ask(companyId, orderQueries.openFor(id))),
    );
    return orders
      .flat()
      .filter(needsItsAssignee)
      .map(({ id }) => id);
  }

  const known = await assignedOrderIds();
  await administer(scene => {
    change(scene);
    releaseOrders(scene, known, reason);
  });
  // A planner may have assigned one more between the query and the commit.
  const late = (await assignedOrderIds()).filter(id => !known.includes(id));
  if (late.length > 0)
    await administer(scene => releaseOrders(scene, late, reason));
}
