import type { z } from 'zod';
import { adminCalls } from '../admin/calls';
import { assistantCalls } from '../assistant/calls';
import { batchSchema, type Outcome } from '../changes/protocol';
import { exchangeCalls } from '../exchange/calls';
import { kpiCalls } from '../kpi/calls';
import { sessionCalls } from '../session/calls';
import { defineCall } from './call';

export const calls = {
  // Membership is checked inside each change's own transaction.
  'changes.send': defineCall<Outcome[]>()({
    permission: 'signedIn',
    input: batchSchema,
  }),
  ...adminCalls,
  ...assistantCalls,
  ...exchangeCalls,
  ...kpiCalls,
  ...sessionCalls,
};

export type CallName = keyof typeof calls;
export type CallInput<Name extends CallName> = z.input<
  (typeof calls)[Name]['input']
>;
export type CheckedCallInput<Name extends CallName> = z.output<
  (typeof calls)[Name]['input']
>;
export type CallAnswer<Name extends CallName> = Exclude<
  (typeof calls)[Name]['answer'],
  undefined
>;
