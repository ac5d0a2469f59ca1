import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MutationButton } from '@/components/MutationButton';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { openExternalUrl } from '@/platform/externalUrl';
import { createMailUrl, formatHostname, isWebUrl } from '@domain/externalUrl';
import { setJobStatusContract } from '@domain/jobs/contracts';
import type { Job } from '@domain/jobs/job';

/** Names the address or host, so that a member knows where the button leads. */
export function ApplyAction({ job: { title, applyContact } }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const isLink = isWebUrl(applyContact);
  const url = isLink ? applyContact : createMailUrl(applyContact, t('jobs.detail.mailSubject', { title }));
  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered selectable>
        {isLink ? formatHostname(applyContact) : applyContact}
      </AppText>
      <Button
        label={t(isLink ? 'jobs.detail.applyByLink' : 'jobs.detail.applyByEmail')}
        icon={isLink ? ExternalLink : Mail}
        onPress={() => void openExternalUrl(url)}
      />
    </>
  );
}

export function PosterAction({ jobId, isOpen }: { jobId: string; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const action = isOpen ? 'close' : 'reopen';
  const statusChange = useMutation(async () => {
    const isConfirmed =
      !isOpen ||
      (await requestConfirmation({
        title: t('jobs.close.title'),
        message: t('jobs.close.message'),
        confirmLabel: t('jobs.close.action'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await callFunction(setJobStatusContract, { jobId, status: isOpen ? 'closed' : 'open' });
    showToast(t(`jobs.${action}.done`));
  });
  return (
    <MutationButton
      mutation={statusChange}
      label={t(`jobs.${action}.action`)}
      variant={isOpen ? 'secondary' : 'primary'}
    />
  );
}
