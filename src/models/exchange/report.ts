interface ReportColumn {
  title: string;
  /** Its part of the page's width, against the other columns' shares. */
  share: number;
  figures?: boolean;
}

export type ReportBlock =
  | { kind: 'text'; text: string }
  | { kind: 'facts'; facts: [label: string, value: string][] }
  | { kind: 'ticks'; steps: { text: string; done: boolean }[] }
  | {
      kind: 'table';
      columns: ReportColumn[];
      rows: string[][];
      total?: string[];
    }
  | { kind: 'signatures'; signers: string[]; caption: string };

/** A printed report, already in words. */
export interface Report {
  overline: string;
  title: string;
  subtitle: string;
  status: string;
  sections: { title?: string; blocks: ReportBlock[] }[];
  footer: string;
}
