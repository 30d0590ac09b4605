import { z } from 'zod';
import type { Action, PermitState } from '../services/api';

const permitStateSchema = z.enum([
  'draft',
  'isolating',
  'ready',
  'in_progress',
  'restoring',
  'closed',
  'cancelled',
]);

const refusalSchema = z.object({
  code: z.string(),
  reason: z.string(),
  /** The server stored the padlock or the failing reading all the same. */
  isRecorded: z.boolean(),
  /** The transition behind a `permit_state_changed` refusal, if it could be read. */
  stateChange: z
    .object({ state: permitStateSchema, at: z.string() })
    .optional(),
});

const queuedActionSchema = z.object({
  type: z.enum(['lock', 'test', 'remove', 'confirm_point']),
  actionId: z.string(),
  pointId: z.string(),
  deviceTime: z.iso.datetime(),
  basePermitVersion: z.int(),
  expectedPermitState: permitStateSchema,
  tagUid: z.string().optional(),
  lockNumber: z.string().optional(),
  measuredValue: z.number().optional(),
  lockId: z.string().optional(),
});

/**
 * The content of a queue file. It repeats what screens show about the action,
 * because the queue outlives the cache. Every later release must still read
 * format version 1.
 */
export const queueEntrySchema = z.object({
  formatVersion: z.literal(1),
  sequence: z.int(),
  action: queuedActionSchema,
  permitId: z.string(),
  permitNumber: z.string(),
  energyPointId: z.string(),
  pointCode: z.string(),
  unit: z.string().optional(),
  /** The action is a reading outside the test's limits. */
  isFailure: z.boolean(),
  /** Set when the server refuses the action, which makes the entry a conflict. */
  refusal: refusalSchema.optional(),
});

export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Whether the user may carry out `action` before the server has accepted it. */
export function isQueueable(
  action: Pick<Action, 'type' | 'overrideReason' | 'confirmationReason'>,
  permitState: PermitState,
): boolean {
  switch (action.type) {
    case 'lock':
    case 'test':
      return true;
    case 'confirm_point':
      return action.confirmationReason === undefined;
    case 'remove':
      return (
        action.overrideReason === undefined &&
        (permitState === 'restoring' || permitState === 'cancelled')
      );
    case 'start':
      return false;
  }
}
