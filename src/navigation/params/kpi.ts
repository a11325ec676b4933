export interface KpiParams {
  Dashboards: object;
}
