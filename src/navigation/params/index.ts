import type { AdminParams } from './admin';
import type { AssetParams } from './assets';
import type { AssistantParams } from './assistant';
import type { ExchangeParams } from './exchange';
import type { HomeParams } from './home';
import type { KpiParams } from './kpi';
import type { MediaParams } from './media';
import type { OrderParams } from './orders';
import type { PlanningParams } from './planning';
import type { SessionParams } from './session';
import type { StockParams } from './stock';

/** Every screen and its parameters, which are ids and short words: they go into its URL. */
export interface Routes
  extends
    AdminParams,
    AssetParams,
    AssistantParams,
    ExchangeParams,
    HomeParams,
    KpiParams,
    MediaParams,
    OrderParams,
    PlanningParams,
    SessionParams,
    StockParams {}

export type RouteName = keyof Routes;
