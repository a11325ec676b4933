import type { Collection, Records } from '../records';
import {
  holds,
  meets,
  type Actor,
  type Permission,
  type Requirement,
} from './permissions';

const placeReaders: Permission[] = [
  'asset.lookup',
  'asset.read',
  'request.create',
  'place.manage',
  'user.manage',
  'kpi.view',
];

/** Who reads all of a company's records of each kind. */
export const readers: Partial<Record<Collection, Requirement>> = {
  companies: 'member',
  colleagues: 'member',
  users: ['user.manage'],
  invitations: ['user.manage'],
  profiles: [
    'user.manage',
    'profile.manage',
    'order.schedule',
    'order.readAll',
  ],
  departments: placeReaders,
  locations: placeReaders,
  assetCards: ['asset.lookup', 'asset.read'],
  assets: ['asset.read'],
  transfers: ['asset.read'],
  downtimes: ['asset.read'],
  orderSummaries: ['asset.read', 'order.readAll'],
  requests: ['request.decide', 'order.readAll'],
  orders: ['order.readAll'],
  events: ['order.readAll'],
  plans: ['plan.manage', 'order.readAll'],
  stockItems: ['stock.read'],
  stockMoves: ['stock.manage', 'consumption.read'],
  partRequests: ['part.issue', 'order.readAll'],
  consumptions: ['consumption.read'],
  supportThreads: ['support.reply'],
  supportMessages: ['support.reply'],
};

const ownedBy = (record: { userId: string }, actor: Actor) =>
  record.userId === actor.id;

const owners: {
  [C in Collection]?: (record: Records[C], actor: Actor) => boolean;
} = {
  users: (user, actor) => user.id === actor.id,
  requests: (request, actor) => request.createdBy === actor.id,
  orders: (order, actor) =>
    order.assigneeId === actor.id && holds(actor, 'order.work'),
  attachments: (attachment, actor) => attachment.createdBy === actor.id,
  partRequests: (request, actor) => request.requestedBy === actor.id,
  notifications: ownedBy,
  chatMessages: ownedBy,
  supportThreads: ownedBy,
  supportMessages: ownedBy,
};

export const readsAll = (actor: Actor, collection: Collection) =>
  meets(actor, readers[collection] ?? []);

/**
 * Whether the server may put this record in a reply to this user. It never allows more than
 * firestore.rules does, which the rules test checks.
 */
export const mayRead = <C extends Collection>(
  actor: Actor,
  collection: C,
  record: Records[C],
) =>
  record.companyId === actor.companyId &&
  (readsAll(actor, collection) ||
    (owners[collection]?.(record, actor) ?? false));
