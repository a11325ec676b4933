import type { AdminRefusal } from '../admin/codes';
import type { AssetRefusal } from '../assets/codes';
import type { ExchangeRefusal } from '../exchange/codes';
import type { KpiRefusal } from '../kpi/codes';
import type { MediaRefusal } from '../media/codes';
import type { OrderRefusal } from '../orders/codes';
import type { PlanningRefusal } from '../planning/codes';
import type { RequestRefusal } from '../requests/codes';
import type { SessionRefusal } from '../session/codes';
import type { StockRefusal } from '../stock/codes';

export type CommonRefusal =
  | 'notMember'
  | 'notAllowed'
  | 'notFound'
  | 'invalid'
  | 'tooLarge'
  | 'tooFast'
  | 'unknownCommand'
  | 'idTaken'
  | 'conflict'
  | 'heldChanges'
  | 'notStored'
  | 'serverError'
  | 'unreachable'
  | 'timeout';

/** An area, then a code that the area's text words under `refusals`. */
export type RefusalCode =
  | `common.${CommonRefusal}`
  | `admin.${AdminRefusal}`
  | `assets.${AssetRefusal}`
  | `exchange.${ExchangeRefusal}`
  | `kpi.${KpiRefusal}`
  | `media.${MediaRefusal}`
  | `orders.${OrderRefusal}`
  | `planning.${PlanningRefusal}`
  | `requests.${RequestRefusal}`
  | `session.${SessionRefusal}`
  | `stock.${StockRefusal}`;

export interface Refusal {
  code: RefusalCode;
  /** The input at fault, for a form to mark. */
  field?: string;
  values?: Record<string, string | number>;
}

export type Result<Value> =
  { ok: true; value: Value } | { ok: false; refusal: Refusal };

export const accepted = <Value>(value: Value): Result<Value> => ({
  ok: true,
  value,
});
export const refused = (code: RefusalCode): Result<never> => ({
  ok: false,
  refusal: { code },
});

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Ends a decision. Whoever runs the decision hands the refusal on as data. */
export function refuse(
  code: RefusalCode,
  about?: Omit<Refusal, 'code'>,
): never {
  throw new Refused({ code, ...about });
}
