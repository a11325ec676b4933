/** A preset `range`, or `from` and `to` in epoch milliseconds. */
export interface ScopeParams {
  range?: string;
  from?: string;
  to?: string;
  departmentId?: string;
  assetId?: string;
}

export interface KpiParams {
  Dashboards: ScopeParams;
  Figure: ScopeParams & { figure: string };
}
