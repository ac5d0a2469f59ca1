import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';

export const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    'event_saved',
    'event_cancelled',
    'event_deleted',
    'holders_messaged',
    'order_refunded',
    'check_in_undone',
    'guest_list_exported',
    'member_approved',
    'member_declined',
    'member_suspended',
    'member_reinstated',
    'member_deleted',
    'admin_granted',
    'admin_removed',
    'raffle_saved',
    'raffle_deleted',
    'raffle_drawn',
    'job_removed',
    'business_saved',
    'business_listed',
    'business_hidden',
    'report_resolved',
  ]),
  actorId: idSchema,
  targetId: idSchema,
  /** The title of an event, raffle or listing. Members appear by id only, so deletion leaves no name here. */
  targetLabel: makeNullable(z.string()),
  reason: makeNullable(z.string()),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export const auditCollection = defineCollection('auditLog', auditEntrySchema);

/** Whether the `targetId` of an entry with `action` is a member id. */
export function isMemberAction(action: AuditEntry['action']): boolean {
  return action.startsWith('member_') || action.startsWith('admin_');
}
