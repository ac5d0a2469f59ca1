import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';
import type { SlotProps } from '@/lib/routes/slots';
import { useMember } from '@/lib/session/sessionStore';

export function OrganiserSection({ event }: SlotProps['eventSections']): ReactNode {
  const { t } = useTranslation();
  if (useMember().role !== 'admin' || event.status === 'draft') return null;
  return (
    <RowGroup>
      <ListRow
        icon={ChartColumn}
        title={t('dashboard.title')}
        subtitle={t('dashboard.summary')}
        onPress={() => openScreen('EventDashboard', { eventId: event.id })}
      />
      {event.status === 'published' && (
        <ListRow
          icon={ScanLine}
          title={t('dashboard.scanner')}
          subtitle={t('dashboard.scannerSummary')}
          onPress={() => openScreen('DoorScanner', { eventId: event.id })}
        />
      )}
    </RowGroup>
  );
}
