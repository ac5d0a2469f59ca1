import { PAGE_SIZE, type QuerySpec } from '../collection';
import { auditCollection, type AuditEntry } from './auditEntry';

export function buildAuditLogQuery(): QuerySpec<AuditEntry> {
  return { collection: auditCollection, orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE };
}

export function buildTargetAuditQuery(targetId: string): QuerySpec<AuditEntry> {
  return { ...buildAuditLogQuery(), filters: [['targetId', '==', targetId]] };
}
