import Receipt from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Hint } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { runWithRecentSignIn } from '@/features/auth';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { useMember } from '@/lib/session/sessionStore';
import { ACCOUNT_CALL_TIMEOUT_MS, deleteAccountContract } from '@domain/account/contracts';

import { DeletionEffects } from '../components/DeletionEffects';
import { ExportRow } from '../components/ExportRow';

/** The session watcher signs her out and erases this device's data when her member document disappears. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, activatedAt } = useMember();
  const deletion = useMutation(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: t('account.deletion.confirmTitle'),
        message: t('account.deletion.confirmMessage', { email }),
        confirmLabel: t('account.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runWithRecentSignIn(async () => {
        await callFunction(deleteAccountContract, {}, { timeoutMs: ACCOUNT_CALL_TIMEOUT_MS });
        showToast(t('account.deletion.done'));
      });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <StackScreen
      title={t('account.deletion.title')}
      footer={
        <SubmitButton
          label={t('account.deletion.action')}
          icon={Trash}
          variant="danger"
          mutation={deletion}
        />
      }
    >
      <ScrollContent>
        <AppText role="heading" aria-level={2} variant="title">
          {t('account.deletion.heading')}
        </AppText>
        <AppText color="textSecondary">{t('account.deletion.introduction')}</AppText>
        <DeletionEffects />
        {activatedAt !== null && <Hint icon={Receipt} message={t('account.deletion.retained')} />}
        <Section title={t('account.deletion.before')}>
          <RowGroup>
            <ExportRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
