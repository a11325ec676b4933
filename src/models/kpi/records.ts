import type { Stored } from '../core/stored';

export interface KpiRecords {
  kpiSummaries: Stored;
}
