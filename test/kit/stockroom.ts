import { newId } from '@services/device/ids';

/** Gives a plant one stock item: 3 seal kits at 10.00, minimum 2, unless `fields` say otherwise. Helpers take whole units. */
export async function stockroom(plant, fields = {}) {
  const { storekeeper } = plant;
  const itemId = newId();
  const thousandths = units => Math.round(units * 1000);
  await storekeeper.does('stock.create', {
    itemId,
    sku: 'SK-35',
    name: 'Seal kit',
    unit: 'pcs',
    onHand: 3000,
    minLevel: 2000,
    unitCost: 1000,
    ...fields,
  });

  async function request(orderId, units, by = plant.t1) {
    const partRequestId = newId();
    await by.does('part.request', {
      partRequestId,
      orderId,
      itemId,
      qty: thousandths(units),
    });
    return partRequestId;
  }
  const handOver = command => (partRequestId, units, change?) =>
    storekeeper.tries(
      command,
      { partRequestId, qty: thousandths(units) },
      change,
    );

  return {
    itemId,
    item: () => plant.read('stockItems', itemId),
    ledger: async () =>
      (await plant.all('stockMoves'))
        .filter(move => move.itemId === itemId)
        .sort((a, b) => a.seq - b.seq),
    request,
    issue: handOver('part.issue'),
    takeBack: handOver('part.return'),
    receive: (units, unitCost, change?) =>
      storekeeper.tries(
        'stock.receive',
        { itemId, qty: thousandths(units), unitCost },
        change,
      ),
    count: (units, change?) =>
      storekeeper.tries(
        'stock.count',
        { itemId, counted: thousandths(units) },
        change,
      ),
    edit: changes => storekeeper.tries('stock.edit', { itemId, ...changes }),
  };
}
