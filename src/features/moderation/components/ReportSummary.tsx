import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { ContentReport } from '@domain/moderation/report';

const TARGET_ICONS = { message: MessageCircle, member: UserRound, job: BriefcaseBusiness, business: Store };
const RESOLUTION_TONES = {
  remove: 'warning',
  suspend: 'error',
  dismiss: 'neutral',
  account_deleted: 'neutral',
} as const;

export function ReportSummary({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { targetType, reason, resolution, createdAt } = report;
  const filingTime = `${formatDate(createdAt, 'dayMonth')} ${formatDate(createdAt, 'time')}`;
  return (
    <Row gap="md">
      <IconTile icon={TARGET_ICONS[targetType]} size={44} />
      <Column gap="none" isFilling>
        <AppText variant="heading">{t(`moderation.reasons.${reason}`)}</AppText>
        <Row isWrapping>
          <AppText variant="caption" color="textMuted">
            {`${t(`moderation.targets.${targetType}`)} · ${filingTime}`}
          </AppText>
          {resolution !== null && (
            <Badge
              label={t(`moderation.review.outcomes.${resolution}`)}
              tone={RESOLUTION_TONES[resolution]}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}
