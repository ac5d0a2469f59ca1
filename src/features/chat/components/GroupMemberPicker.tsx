import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MemberPicker } from '@/components/MemberPicker';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useBlockedMemberIds } from '@/features/moderation';
import { showToast } from '@/lib/overlays/toast';
import { MAX_GROUP_SIZE } from '@domain/chat/conversation';
import type { Profile } from '@domain/members/member';

interface GroupMemberPickerProps {
  /** Those already in the group, including the signed-in member. */
  participantIds: readonly string[];
  selectedProfiles: readonly Profile[];
  onChange: (profiles: Profile[]) => void;
  header: ReactNode;
}

export function GroupMemberPicker({
  participantIds,
  selectedProfiles,
  onChange,
  header,
}: GroupMemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const blockedMemberIds = useBlockedMemberIds();
  const selectedIds = selectedProfiles.map(({ id }) => id);

  function toggleProfile(profile: Profile): void {
    if (selectedIds.includes(profile.id)) onChange(selectedProfiles.filter(({ id }) => id !== profile.id));
    else if (participantIds.length + selectedIds.length < MAX_GROUP_SIZE)
      onChange([...selectedProfiles, profile]);
    else showToast(t('refusals.group_full', { maximum: MAX_GROUP_SIZE }), 'error');
  }

  const selectionChips = (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
      <Row>
        {[...selectedProfiles].reverse().map((profile) => (
          <Touchable
            key={profile.id}
            aria-label={t('chat.group.removeMember', { name: profile.firstName })}
            onPress={() => toggleProfile(profile)}
            style={styles.selection}
          >
            <Row gap="xs" style={styles.chip}>
              <AppText variant="captionStrong" color="accent">
                {profile.firstName}
              </AppText>
              <Icon icon={X} size={14} />
            </Row>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );

  return (
    <MemberPicker
      selectedIds={selectedIds}
      excludedIds={[...participantIds, ...blockedMemberIds]}
      onSelect={toggleProfile}
      header={
        <>
          {header}
          <Row style={styles.selection}>
            {selectedIds.length > 0 ? (
              selectionChips
            ) : (
              <AppText variant="caption" color="textMuted" isCentered>
                {t('chat.group.selectionHint', { maximum: MAX_GROUP_SIZE })}
              </AppText>
            )}
          </Row>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // One height with and without chips, so that the rows below stay under her finger.
  selection: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});
