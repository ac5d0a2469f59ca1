import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { ClubEvent } from '@domain/events/event';

import { useInvitationSharing } from '../core/useInvitationSharing';

export function ShareEventButton({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const shareEvent = useInvitationSharing(
    event.id,
    event.vipOnly ? t('links.share.vipEventMessage') : t('links.share.eventMessage', { title: event.title }),
  );
  if (event.status !== 'published') return null;
  return <IconButton icon={Share} label={t('common.share')} hasBackground onPress={shareEvent} />;
}
