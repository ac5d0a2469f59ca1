import { PAGE_SIZE, type QuerySpec } from '../collection';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { blockCollection, MAX_BLOCK_COUNT, type Block } from './block';
import {
  reportCollection,
  RESOLVED_REPORT_RETENTION_DAYS,
  type ContentReport,
  type ReportStatus,
} from './report';

export function buildOwnBlocksQuery(memberId: string): QuerySpec<Block> {
  return {
    collection: blockCollection,
    filters: [['memberId', '==', memberId]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_BLOCK_COUNT,
  };
}

export function buildBlocksAgainstMemberQuery(memberId: string): QuerySpec<Block> {
  return {
    collection: blockCollection,
    filters: [['blockedMemberId', '==', memberId]],
    limit: MAX_BLOCK_COUNT,
  };
}

/** Open reports come oldest first, and resolved ones by their latest decision. */
export function buildReportsQuery(status: ReportStatus): QuerySpec<ContentReport> {
  return {
    collection: reportCollection,
    filters: [['status', '==', status]],
    orderBy: [status === 'open' ? ['createdAt', 'asc'] : ['resolvedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildOpenTargetReportsQuery(targetId: string): QuerySpec<ContentReport> {
  return {
    collection: reportCollection,
    filters: [
      ['status', '==', 'open'],
      ['targetId', '==', targetId],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: 200,
  };
}

export function buildMemberReportsQuery(
  memberField: 'reporterId' | 'reportedMemberId',
  memberId: string,
): QuerySpec<ContentReport> {
  return { collection: reportCollection, filters: [[memberField, '==', memberId]], limit: PAGE_SIZE };
}

export function buildExpiredReportsQuery(now: Date): QuerySpec<ContentReport> {
  return {
    collection: reportCollection,
    filters: [['resolvedAt', '<=', addMilliseconds(now, -RESOLVED_REPORT_RETENTION_DAYS * DAY_MS)]],
    orderBy: [['resolvedAt', 'asc']],
    limit: PAGE_SIZE,
  };
}
