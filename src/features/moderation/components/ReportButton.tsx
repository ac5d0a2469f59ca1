import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useIsOffline } from '@/lib/connection';
import type { ReportTarget } from '@domain/moderation/report';

import { ReportSheet } from './ReportSheet';

/** A header action that opens the report sheet. */
export function ReportButton({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        label={t(`moderation.report.titles.${target.targetType}`)}
        isDisabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
