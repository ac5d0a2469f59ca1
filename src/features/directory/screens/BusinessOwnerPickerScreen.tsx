import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MemberPicker } from '@/components/MemberPicker';
import { StackScreen } from '@/components/Screen';
import { useMutation } from '@/hooks/useMutation';
import { fetchQuery } from '@/lib/backend/documents';
import { showToast } from '@/lib/overlays/toast';
import { replaceScreen } from '@/lib/routes/navigation';
import { buildOwnBusinessQuery } from '@domain/directory/queries';
import type { Profile } from '@domain/members/member';

export function BusinessOwnerPickerScreen(): ReactNode {
  const { t } = useTranslation();
  // Checked before the form opens, so that the admin does not fill it in only to be refused.
  const { runMutation, isDisabled } = useMutation(async ({ id: ownerId, firstName }: Profile) => {
    const [business] = await fetchQuery(buildOwnBusinessQuery(ownerId));
    if (business === undefined) {
      replaceScreen('AdminBusinessForm', { ownerId });
    } else {
      showToast(t('directory.admin.hasListing', { name: firstName }));
      replaceScreen('BusinessDetail', { businessId: business.id });
    }
  });
  return (
    <StackScreen title={t('directory.admin.chooseOwner')}>
      <MemberPicker
        onSelect={runMutation}
        isDisabled={isDisabled}
        header={
          <RowGroup>
            <ListRow
              icon={Store}
              title={t('directory.admin.noOwner')}
              subtitle={t('directory.admin.noOwnerSummary')}
              isDisabled={isDisabled}
              onPress={() => replaceScreen('AdminBusinessForm')}
            />
          </RowGroup>
        }
      />
    </StackScreen>
  );
}
