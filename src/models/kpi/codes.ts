export type KpiRefusal = never;
