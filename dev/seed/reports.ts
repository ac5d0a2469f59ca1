import { blockCollection } from '@domain/moderation/block';
import { createBusinessEvidence, createJobEvidence } from '@domain/moderation/evidence';
import { reportCollection } from '@domain/moderation/report';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_BUSINESSES } from './businesses';
import { SAMPLE_JOBS } from './jobs';
import { buildBlock, buildReport, getPastDate } from './listingFactories';
import { writeDocuments, type Seeder } from './seeder';

const { admin, vip, suspended } = TEST_LOGINS;

const SAMPLE_REPORTS = {
  message: buildReport({
    id: 'advertising-message',
    reporterId: vip.id,
    targetType: 'message',
    targetId: 'tea-offer',
    conversationId: 'tea-offers',
    reportedMemberId: suspended.id,
    evidence: {
      title: null,
      body: 'Last chance, ladies! Three boxes of detox tea for the price of two, today only.',
      imageUrl: null,
    },
    createdAt: getPastDate(1.3),
  }),
  job: buildReport({
    id: 'starter-kit-job',
    reporterId: 'maya-patel',
    targetType: 'job',
    targetId: SAMPLE_JOBS.scam.id,
    reportedMemberId: SAMPLE_JOBS.scam.posterId,
    reason: 'scam',
    details: 'This isn’t a job. You pay for a kit and then have to recruit your friends.',
    evidence: createJobEvidence(SAMPLE_JOBS.scam),
    createdAt: getPastDate(0.2),
  }),
  business: buildReport({
    id: 'health-claims',
    reporterId: 'selin-kaya',
    targetType: 'business',
    targetId: SAMPLE_BUSINESSES.hidden.id,
    reportedMemberId: suspended.id,
    reason: 'inappropriate',
    evidence: createBusinessEvidence(SAMPLE_BUSINESSES.hidden),
    status: 'resolved',
    resolution: 'remove',
    resolvedBy: admin.id,
    resolvedAt: getPastDate(8),
    createdAt: getPastDate(8.4),
  }),
};

export const seedReports: Seeder = async ({ firestore }) => {
  await Promise.all([
    writeDocuments(firestore, reportCollection, Object.values(SAMPLE_REPORTS)),
    writeDocuments(firestore, blockCollection, [
      buildBlock(vip.id, suspended.id, SAMPLE_REPORTS.message.createdAt),
    ]),
  ]);
};
