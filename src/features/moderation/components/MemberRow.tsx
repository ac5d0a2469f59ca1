import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';

import { useMemberRowProps } from '../core/useMemberRowProps';
import { MemberSheet } from './MemberSheet';

/** A row that opens the member's sheet. */
export function MemberRow({ memberId, subtitle }: { memberId: string; subtitle?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...useMemberRowProps(memberId)} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && <MemberSheet memberId={memberId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
