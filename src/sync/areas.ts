import { adminSync } from './admin';
import { assetSync } from './assets';
import { mediaSync } from './media';
import { notificationSync } from './notifications';
import { orderSync } from './orders';
import { planningSync } from './planning';
import { requestSync } from './requests';
import { stockSync } from './stock';
import { supportSync } from './support';

export const syncedAreas = [
  adminSync,
  assetSync,
  mediaSync,
  notificationSync,
  orderSync,
  planningSync,
  requestSync,
  stockSync,
  supportSync,
];
