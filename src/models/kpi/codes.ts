export type KpiRefusal = 'backwards' | 'future' | 'tooLong';
