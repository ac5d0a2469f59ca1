import { conversationCollection } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { businessCollection } from '@domain/directory/business';
import { jobCollection } from '@domain/jobs/job';
import { profileCollection } from '@domain/members/member';
import { createBusinessEvidence, createJobEvidence } from '@domain/moderation/evidence';
import type { ContentReport, Evidence } from '@domain/moderation/report';
import type { CallerContext } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

type Target = Pick<ContentReport, 'targetType' | 'targetId' | 'conversationId'>;
type ReportedContent = Pick<ContentReport, 'reportedMemberId'> & { evidence: Evidence };
/** Resolves to `null` when the content is missing or closed to the caller. */
type ContentReader = (context: CallerContext, target: Target) => Promise<ReportedContent | null>;

const CONTENT_READERS: Record<Target['targetType'], ContentReader> = {
  async message({ firestore, caller }, { conversationId, targetId }) {
    if (conversationId === null) return null;
    const conversation = (await getReference(firestore, conversationCollection, conversationId).get()).data();
    if (!conversation?.participantIds.includes(caller.id)) return null;
    const message = (
      await getReference(firestore, getMessageCollection(conversationId), targetId).get()
    ).data();
    if (message === undefined || message.deletedAt !== null) return null;
    const { senderId, body, imageUrl } = message;
    return { reportedMemberId: senderId, evidence: { title: null, body, imageUrl } };
  },
  async member({ firestore }, { targetId }) {
    const profile = (await getReference(firestore, profileCollection, targetId).get()).data();
    if (profile === undefined) return null;
    const { firstName, photoUrl } = profile;
    return { reportedMemberId: targetId, evidence: { title: firstName, body: '', imageUrl: photoUrl } };
  },
  async job({ firestore }, { targetId }) {
    const job = (await getReference(firestore, jobCollection, targetId).get()).data();
    if (job?.status !== 'open') return null;
    return { reportedMemberId: job.posterId, evidence: createJobEvidence(job) };
  },
  async business({ firestore }, { targetId }) {
    const business = (await getReference(firestore, businessCollection, targetId).get()).data();
    if (business?.status !== 'listed') return null;
    return { reportedMemberId: business.ownerId, evidence: createBusinessEvidence(business) };
  },
};

/** Missing and closed content get the same refusal, so that a report reveals nothing. */
export async function readReportedContent(context: CallerContext, target: Target): Promise<ReportedContent> {
  const content = await CONTENT_READERS[target.targetType](context, target);
  const callerId = context.caller.id;
  const description = `${target.targetType} ${target.targetId}`;
  if (content === null) {
    throw createRefusal('report_target_not_found', `Member ${callerId} cannot read ${description}.`);
  }
  if (content.reportedMemberId === callerId) {
    throw createRefusal('self_report', `Member ${callerId} is the author of ${description}.`);
  }
  return content;
}
