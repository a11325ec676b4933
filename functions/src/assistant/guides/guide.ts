/** General practice. A guide gives no figures: those belong to the maker's manual. */
export interface Guide {
  id: string;
  title: string;
  /** The kinds of equipment that it suits. */
  kinds: string[];
  /** Words that call for it. */
  cues: string;
  safety: string;
  steps: string[];
}
