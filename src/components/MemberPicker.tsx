import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchQuery } from '@/hooks/useSearchQuery';
import { useMember } from '@/lib/session/sessionStore';
import type { Profile } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';
import { buildActiveProfilesQuery } from '@domain/members/queries';

import { Avatar } from './Avatar';
import { VipBadge } from './Badge';
import { RowGroup } from './Card';
import { EmptyState } from './EmptyState';
import { SearchField } from './form/SearchField';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { QueryList } from './QueryList';

interface MemberPickerProps {
  onSelect: (profile: Profile) => void;
  /** Turns the rows into checkboxes. */
  selectedIds?: readonly string[];
  /** The signed-in member is always excluded. */
  excludedIds?: readonly string[];
  header?: ReactNode;
  isDisabled?: boolean;
}

/** A full-screen, searchable list of active members. */
export function MemberPicker({
  onSelect,
  selectedIds,
  excludedIds = [],
  header,
  isDisabled,
}: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [searchText, setSearchText] = useState('');
  const result = useSearchQuery(buildActiveProfilesQuery(), searchText, 'profiles');
  return (
    <QueryList
      result={{
        ...result,
        items: result.items.filter(({ id }) => id !== member.id && !excludedIds.includes(id)),
      }}
      header={
        <>
          {header}
          <SearchField label={t('common.memberPicker.search')} value={searchText} onChange={setSearchText} />
        </>
      }
      emptyState={
        <EmptyState
          icon={UserRoundSearch}
          title={t('common.memberPicker.emptyTitle')}
          message={t('common.memberPicker.emptyMessage')}
        />
      }
      renderItem={(profile) => {
        const isSelected = selectedIds?.includes(profile.id);
        const memberNumber = t('common.memberNumber', { number: formatMemberNumber(profile.id) });
        return (
          <RowGroup>
            <ListRow
              role={selectedIds ? 'checkbox' : 'button'}
              aria-checked={isSelected}
              aria-label={profile.isVip ? `${profile.firstName} ${t('common.vip')}` : profile.firstName}
              accessibilityHint={memberNumber}
              title={profile.firstName}
              subtitle={memberNumber}
              titleAccessory={profile.isVip && <VipBadge />}
              leading={<Avatar name={profile.firstName} photoUrl={profile.photoUrl} />}
              trailing={
                selectedIds && (
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={22}
                    color={isSelected ? 'accentSelected' : 'textMuted'}
                  />
                )
              }
              hasChevron={selectedIds === undefined}
              isDisabled={isDisabled}
              onPress={() => onSelect(profile)}
            />
          </RowGroup>
        );
      }}
    />
  );
}
