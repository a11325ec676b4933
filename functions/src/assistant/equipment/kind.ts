/** What is commonly known of one kind of equipment. Each field is a comma-separated list. */
export interface KindNotes {
  /** What a register calls it. */
  names: string;
  /** What else people call it, makers included. */
  called?: string;
  /** Parts and symptoms that point to it. */
  signs?: string;
  /** Parts that it has but that do not point to it. */
  has?: string;
}
