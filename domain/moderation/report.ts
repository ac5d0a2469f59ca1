import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable, mediaUrlSchema } from '../fields';

export const RESOLVED_REPORT_RETENTION_DAYS = 90;

export const REPORT_REASONS = ['harassment', 'spam', 'scam', 'inappropriate', 'other'] as const;
export const reportTargetTypeSchema = z.enum(['message', 'member', 'job', 'business']);

export const REPORT_STATUSES = ['open', 'resolved'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const resolutionSchema = z.enum(['remove', 'suspend', 'dismiss']);
export type Resolution = z.infer<typeof resolutionSchema>;

/** The server's copy of the reported content, which later edits and deletions do not change. */
const evidenceSchema = z.object({
  title: makeNullable(z.string()),
  body: z.string(),
  imageUrl: makeNullable(mediaUrlSchema),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const reportSchema = z.object({
  id: idSchema,
  /** `null` once the reporter has deleted her account. */
  reporterId: makeNullable(idSchema),
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  conversationId: makeNullable(idSchema),
  /** The author of the content; `null` for a business without an owner, and once she has deleted her account. */
  reportedMemberId: makeNullable(idSchema),
  reason: z.enum(REPORT_REASONS),
  details: z.string(),
  /** `null` once the reported member has deleted her account. */
  evidence: evidenceSchema.nullable(),
  status: z.enum(REPORT_STATUSES),
  resolution: makeNullable(z.enum([...resolutionSchema.options, 'account_deleted'])),
  resolvedBy: makeNullable(idSchema),
  resolvedAt: makeNullable(instantSchema),
  createdAt: instantSchema,
});
/** Not named `Report`, which is a global type. */
export type ContentReport = z.infer<typeof reportSchema>;
export const reportCollection = defineCollection('reports', reportSchema);

export interface ReportTarget extends Pick<ContentReport, 'targetType' | 'targetId'> {
  /** Required for a message. */
  conversationId?: string;
}

/** Whether filing the report also blocks the reported member. */
export function isBlockingReport({ targetType }: Pick<ContentReport, 'targetType'>): boolean {
  return targetType === 'member' || targetType === 'message';
}

/** A member report has no content to remove, and a business without an owner has nobody to suspend. */
export function isResolutionAllowed(report: ContentReport, resolution: Resolution): boolean {
  if (resolution === 'remove') return report.targetType !== 'member';
  return resolution === 'dismiss' || report.reportedMemberId !== null;
}
