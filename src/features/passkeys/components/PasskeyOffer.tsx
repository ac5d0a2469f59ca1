import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { Sheet } from '@/components/Sheet';
import { useEmailSignInStore } from '@/features/auth';
import { useMutation } from '@/hooks/useMutation';
import { useOptionalMember } from '@/lib/session/sessionStore';
import { isPasskeySupported } from '@/platform/passkeys';

import { addPasskey } from '../services/passkeyActions';
import { usePasskeys } from '../store/passkeyStore';

function dismissOffer(): void {
  useEmailSignInStore.setState({ memberId: null });
}

function OfferSheet(): ReactNode {
  const { t } = useTranslation();
  const passkeyCount = usePasskeys().value?.passkeys.length;
  const addition = useMutation(addPasskey);
  useEffect(() => {
    if (passkeyCount !== undefined && passkeyCount > 0) dismissOffer();
  }, [passkeyCount]);

  if (passkeyCount !== 0 || !isPasskeySupported()) return null;
  return (
    <Sheet title={t('passkeys.offer.title')} onClose={dismissOffer}>
      <Row gap="lg">
        <IconTile icon={Fingerprint} size={56} />
        <AppText color="textSecondary" style={layoutStyles.fill}>
          {t('passkeys.explanation')}
        </AppText>
      </Row>
      <MutationButton label={t('passkeys.add')} mutation={addition} />
      <Button label={t('passkeys.offer.decline')} variant="text" onPress={dismissOffer} />
    </Sheet>
  );
}

/** Offers a first passkey, once, after a sign-in by code or link. */
export function PasskeyOffer(): ReactNode {
  const member = useOptionalMember();
  const hasSignedInByEmail = useEmailSignInStore(({ memberId }) => memberId === member?.id);
  return hasSignedInByEmail && member?.status !== 'suspended' && <OfferSheet />;
}
