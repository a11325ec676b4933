import type { FieldName } from './importFields';

export type ProblemCause =
  | 'required'
  | 'repeated'
  | 'tooLong'
  | 'shortened'
  | 'formulaError'
  | 'lostLetters'
  | 'notNumber'
  | 'unclearNumber'
  | 'negative'
  | 'tooBig'
  | 'notDate'
  | 'unclearDate'
  | 'extraCells'
  | 'unclearPlace'
  | 'archivedPlace'
  | 'unknownPlace'
  | 'badPath'
  | 'stickerTaken'
  | 'unitFixed';

/** The row is imported, but not quite as it is written. */
export type RemarkCause = 'rounded' | 'merged' | 'placeKept' | 'lifecycleKept';

export interface Finding<Cause = ProblemCause | RemarkCause> {
  /** The row's number as a spreadsheet shows it. */
  line: number;
  field: FieldName | null;
  cause: Cause;
  text: string;
  /** A limit, an earlier row or a rounded value, as the cause needs. */
  figure?: number;
}

export type CellReading<Value> =
  | { value: Value; roundedTo?: number }
  | { cause: ProblemCause; figure?: number };
