export interface Counter {
  label: string;
  count: number;
  /** Shown in red when above zero. */
  alarming?: boolean;
  open(): void;
}
