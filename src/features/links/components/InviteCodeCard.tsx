import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import { useMember } from '@/lib/session/sessionStore';
import { copyText } from '@/platform/sharing';

import { useInvitationSharing } from '../core/useInvitationSharing';
import { InviteCode } from './InviteCode';

export function InviteCodeCard(): ReactNode {
  const { t } = useTranslation();
  const { referralCode, referralCount } = useMember();
  const shareInvitation = useInvitationSharing(null, t('links.share.clubMessage', { referralCode }));
  const { runMutation: copyCode } = useMutation(
    async () => {
      await copyText(referralCode);
      showToast(t('common.copied'));
    },
    { allowsOffline: true },
  );
  return (
    <Card>
      <Row>
        <Column gap="none" isFilling>
          <InviteCode
            label={
              referralCount === 0
                ? t('links.code.label')
                : t('links.code.labelWithCount', { count: referralCount })
            }
            referralCode={referralCode}
          />
        </Column>
        <IconButton icon={Copy} label={t('links.code.copy')} hasBackground onPress={copyCode} />
        <IconButton icon={Share} label={t('links.code.share')} hasBackground onPress={shareInvitation} />
      </Row>
    </Card>
  );
}
