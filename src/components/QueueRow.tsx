import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/useCachedQuery';
import { PAGE_SIZE } from '@domain/collection';

import { CountBadge } from './Badge';
import { ListRow, type ListRowProps } from './ListRow';

/** A row with the live number of items in `queue`. Only the first page is read, so a full one shows as `19+`. */
export function QueueRow({ queue, ...rowProps }: ListRowProps & { queue: QueryResult<unknown> }): ReactNode {
  return (
    <ListRow {...rowProps} trailing={<CountBadge count={queue.items.length} maxCount={PAGE_SIZE - 1} />} />
  );
}
