import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { ListRow } from '@/components/ListRow';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { openScreen } from '@/lib/routes/navigation';
import { memberCollection, type Member } from '@domain/members/member';
import { buildMembersQuery, MEMBER_FILTERS, type MemberFilter } from '@domain/membership/queries';

import { AdminBadge, StateBadge } from '../components/MemberBadges';

/** The server matches the longest word, and a mail domain would match most of the club. */
function removeMailDomain(searchText: string): string {
  return searchText.replace(/(\S)@\S*/g, '$1');
}

function renderPrimaryBadge(member: Member): ReactNode {
  if (member.status !== 'active') return <StateBadge member={member} />;
  return member.role === 'admin' ? <AdminBadge /> : member.tier === 'vip' && <VipBadge />;
}

function openMember(member: Member): void {
  cacheDocument(memberCollection, member.id, member);
  openScreen('MemberDetail', { memberId: member.id });
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [searchText, setSearchText] = useState('');
  const result = useSearchQuery(
    buildMembersQuery(filter),
    removeMailDomain(searchText),
    `adminMembers/${filter}`,
  );
  return (
    <StackScreen title={t('admin.members.title')}>
      <QueryList
        result={result}
        header={
          <>
            <SearchField label={t('admin.members.search')} value={searchText} onChange={setSearchText} />
            <ChipGroup
              options={MEMBER_FILTERS.map((value) => ({ value, label: t(`admin.members.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(member) => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={member.firstName} photoUrl={member.photoUrl} />}
              title={member.firstName}
              titleAccessory={renderPrimaryBadge(member)}
              subtitle={member.email}
              onPress={() => openMember(member)}
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon={UserRoundSearch}
            title={t('common.memberPicker.emptyTitle')}
            message={t('admin.members.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
