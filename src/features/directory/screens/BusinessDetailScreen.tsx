import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { ReportButton } from '@/features/moderation';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import type { Business } from '@domain/directory/business';
import { appendReason } from '@domain/moderation/reasonText';

import { DeleteBusinessButton, MessageOwnerButton, ReviewActions } from '../components/BusinessActions';
import { BusinessLoader } from '../components/BusinessLoader';
import { BusinessProfile } from '../components/BusinessProfile';
import { STATUS_APPEARANCES } from '../core/statusAppearances';

function BusinessDetail({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const member = useMember();
  const { id: businessId, ownerId, status, statusReason, withheldStatus } = business;
  const isOwner = ownerId === member.id;
  const isAdmin = member.role === 'admin';
  const editProps = {
    icon: Pencil,
    label: t('directory.form.editTitle'),
    onPress: () => openScreen('BusinessForm', { businessId }),
  };

  function renderHeaderAction(): ReactNode {
    if (isAdmin) return <IconButton {...editProps} />;
    return !isOwner && <ReportButton target={{ targetType: 'business', targetId: businessId }} />;
  }

  function renderFooter(): ReactNode {
    if (isAdmin && status !== 'listed') return <ReviewActions business={business} />;
    if (isOwner) return !isAdmin && <Button {...editProps} />;
    return ownerId !== null && <MessageOwnerButton ownerId={ownerId} />;
  }

  return (
    <StackScreen
      title={t(isOwner ? 'directory.own' : 'directory.detail.title')}
      headerActions={renderHeaderAction()}
      footer={renderFooter()}
    >
      <ScrollContent>
        {status !== 'listed' && (
          <Notice
            {...STATUS_APPEARANCES[status]}
            message={appendReason(
              t(`directory.detail.notices.${withheldStatus === null ? status : 'withheld'}`),
              statusReason,
              locale,
            )}
          />
        )}
        <BusinessProfile business={business} />
        {isAdmin && status === 'listed' && <ReviewActions business={business} />}
        {isOwner && <DeleteBusinessButton businessId={businessId} />}
      </ScrollContent>
    </StackScreen>
  );
}

export function BusinessDetailScreen({ params }: ScreenProps<'BusinessDetail'>): ReactNode {
  return (
    <BusinessLoader businessId={params.businessId}>
      {(business) => <BusinessDetail business={business} />}
    </BusinessLoader>
  );
}
