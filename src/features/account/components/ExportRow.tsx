import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { shareFile } from '@/platform/shareFile';
import { ACCOUNT_CALL_TIMEOUT_MS, exportAccountDataContract } from '@domain/account/contracts';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { runMutation, isPending, isDisabled } = useMutation(async () => {
    const { json } = await callFunction(
      exportAccountDataContract,
      {},
      { timeoutMs: ACCOUNT_CALL_TIMEOUT_MS },
    );
    await shareFile({ fileName: t('account.export.fileName'), mimeType: 'application/json', content: json });
  });
  return (
    <ListRow
      icon={Download}
      title={t('account.export.action')}
      subtitle={t(isPending ? 'account.export.preparing' : 'account.export.summary')}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={runMutation}
    />
  );
}
