import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { colors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { shareFile } from '@/platform/shareFile';
import { CSV_DELIMITERS, exportGuestListContract } from '@domain/dashboard/contracts';
import type { ClubEvent } from '@domain/events/event';
import { MINUTE_MS } from '@domain/time/durations';
import { convertToLocalDateTime } from '@domain/time/timeZones';

type DelimiterName = keyof typeof CSV_DELIMITERS;

export function ExportButton({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const delimiterNames: DelimiterName[] = locale === 'tr' ? ['semicolon', 'comma'] : ['comma', 'semicolon'];
  const exportList = useMutation(async (delimiterName: DelimiterName) => {
    const { csvText } = await callFunction(
      exportGuestListContract,
      { eventId: event.id, locale, delimiter: CSV_DELIMITERS[delimiterName] },
      { timeoutMs: MINUTE_MS },
    );
    const { date } = convertToLocalDateTime(event.startsAt, event.timeZone);
    // The sheet closes afterwards, because iOS cannot present the share sheet while a modal is closing.
    await shareFile({ fileName: `${date} ${event.title}.csv`, mimeType: 'text/csv', content: csvText });
    setIsOpen(false);
  });

  return (
    <>
      <Button
        label={t('dashboard.export.action')}
        icon={Download}
        variant="secondary"
        isDisabled={exportList.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('dashboard.export.title')} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">{t('dashboard.export.message')}</AppText>
          <RowGroup>
            {delimiterNames.map((name) => (
              <ListRow
                key={name}
                icon={FileSpreadsheet}
                title={t(`dashboard.export.${name}.title`)}
                subtitle={t(`dashboard.export.${name}.subtitle`)}
                isDisabled={exportList.isDisabled}
                onPress={() => exportList.runMutation(name)}
              />
            ))}
          </RowGroup>
          {exportList.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
        </Sheet>
      )}
    </>
  );
}
