import type { z } from 'zod';
import type { Requirement } from '../access/permissions';

/** 'signedIn' admits an account that is in no company. */
type Admission = Requirement | 'signedIn';

/** A request that needs a connection and an answer. Its name starts with the function that serves it. */
export interface Call<
  Schema extends z.ZodType = z.ZodType,
  Answer = unknown,
  Who extends Admission = Admission,
> {
  permission: Who;
  input: Schema;
  timeoutMs?: number;
  /** Carries the answer's type; never set. */
  answer?: Answer;
}

export const defineCall =
  <Answer>() =>
  <Schema extends z.ZodType, Who extends Admission>(
    call: Call<Schema, Answer, Who>,
  ) =>
    call;
