const staff = 'admin planner technician requester storekeeper manager';
const overseers = 'admin planner manager';
const assetReaders = 'admin planner technician manager';

/**
 * Every collection: the profiles that read all of it, and the field that makes a record someone's
 * own. `ownerSets` is the one write that a client may make. Everything else must be denied.
 */
export const table = {
  companies: { read: `${staff} provider`, unlisted: true },
  users: { read: 'admin' },
  colleagues: { read: `${staff} provider` },
  profiles: { read: overseers },
  invitations: { read: 'admin' },

  departments: { read: staff },
  locations: { read: staff },
  assetCards: { read: staff },
  assets: { read: assetReaders },
  transfers: { read: assetReaders },
  downtimes: { read: assetReaders },

  requests: { read: overseers, owner: 'createdBy' },
  orders: { read: overseers, owner: 'assigneeId' },
  events: { read: overseers, under: 'orders' },
  orderSummaries: { read: assetReaders },
  plans: { read: overseers },
  attachments: {
    read: overseers,
    owner: 'createdBy',
    where: { ownerType: 'order', ownerId: 'another-order' },
    fields: { uploadState: 'pending' },
    ownerSets: { uploadState: 'failed' },
  },

  stockItems: { read: `${assetReaders} storekeeper` },
  stockMoves: { read: `${overseers} storekeeper` },
  partRequests: {
    read: `${overseers} storekeeper`,
    owner: 'requestedBy',
    fields: { orderId: 'another-order' },
  },
  consumptions: { read: `${overseers} storekeeper` },

  notifications: {
    owner: 'userId',
    fields: { read: false },
    ownerSets: { read: true },
  },
  chatMessages: { owner: 'userId' },
  supportThreads: { read: 'admin', owner: 'userId' },
  supportMessages: { read: 'admin', owner: 'userId' },

  notices: {},
  receipts: {},
  uniqueKeys: {},
  counters: {},
  downtimeBooks: {},
  kpiDigests: {},
  kpiPages: {},
  kpiSummaries: {},
  assistantIndex: {},
  assistantTalks: {},
};
