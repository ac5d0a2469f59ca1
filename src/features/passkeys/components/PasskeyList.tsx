import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { PasskeySummary } from '@domain/passkeys/contracts';

import { PasskeySheet } from './PasskeySheet';

export function PasskeyList({ passkeys }: { passkeys: PasskeySummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedPasskey, setSelectedPasskey] = useState<PasskeySummary | null>(null);

  function describeUsage({ createdAt, lastUsedAt }: PasskeySummary): string {
    const addition = t('passkeys.addedOn', { date: formatDate(createdAt, 'dateWithYear') });
    const lastUse =
      lastUsedAt === null
        ? t('passkeys.neverUsed')
        : t('passkeys.lastUsedOn', { date: formatDate(lastUsedAt, 'dateWithYear') });
    return `${addition}\n${lastUse}`;
  }

  if (passkeys.length === 0) {
    return (
      <EmptyState icon={KeyRound} title={t('passkeys.emptyTitle')} message={t('passkeys.explanation')} />
    );
  }
  return (
    <>
      <AppText color="textSecondary">{t('passkeys.explanation')}</AppText>
      <RowGroup>
        {passkeys.map((passkey) => (
          <ListRow
            key={passkey.id}
            icon={KeyRound}
            title={passkey.name}
            subtitle={describeUsage(passkey)}
            onPress={() => setSelectedPasskey(passkey)}
          />
        ))}
      </RowGroup>
      {selectedPasskey && <PasskeySheet passkey={selectedPasskey} onClose={() => setSelectedPasskey(null)} />}
    </>
  );
}
