import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/lib/connection';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { buildOwnBusinessQuery } from '@domain/directory/queries';

import { STATUS_APPEARANCES } from '../core/statusAppearances';
import { openBusiness } from '../services/openBusiness';

/** Her listing with its approval state, or an invitation to add one. */
export function OwnBusinessRow(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { items, status } = useCachedQuery(buildOwnBusinessQuery(useMember().id), 'businessList/own');
  const [business] = items;
  if (status !== 'ready') return null;
  return (
    <RowGroup>
      {business === undefined ? (
        <ListRow
          icon={Plus}
          tone="gold"
          title={t('directory.add')}
          subtitle={t('directory.addSummary')}
          isDisabled={isOffline}
          onPress={() => openScreen('BusinessForm')}
        />
      ) : (
        <ListRow
          leading={<IconTile {...STATUS_APPEARANCES[business.status]} />}
          title={business.name}
          subtitle={`${t('directory.own')} · ${t(`directory.statuses.${business.status}`)}`}
          onPress={() => openBusiness(business)}
        />
      )}
    </RowGroup>
  );
}
