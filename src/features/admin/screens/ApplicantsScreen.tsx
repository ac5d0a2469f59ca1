import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles, Row } from '@/components/Layout';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';

import { ApplicantCard } from '../components/ApplicantCard';
import { DecisionButtons } from '../components/DecisionButtons';
import { useApplicants } from '../core/useApplicants';

export function ApplicantsScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useApplicants();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedApplicants = result.items.filter(({ id }) => selectedIds.includes(id));
  const hasApplicants = result.items.length > 0;
  const areAllSelected = selectedApplicants.length === result.items.length;

  function toggleApplicant(applicantId: string): void {
    setSelectedIds((ids) =>
      ids.includes(applicantId) ? ids.filter((id) => id !== applicantId) : [...ids, applicantId],
    );
  }

  return (
    <StackScreen
      title={t('admin.applicants.title')}
      footer={hasApplicants && <DecisionButtons applicants={selectedApplicants} />}
    >
      <QueryList
        result={result}
        header={
          hasApplicants && (
            <Row>
              <AppText aria-live="polite" color="textMuted" style={layoutStyles.fill}>
                {selectedApplicants.length === 0
                  ? t('admin.applicants.order')
                  : t('admin.applicants.selected', { selectedCount: selectedApplicants.length })}
              </AppText>
              <Button
                label={t(areAllSelected ? 'common.clear' : 'admin.applicants.selectAll')}
                variant="text"
                onPress={() => setSelectedIds(areAllSelected ? [] : result.items.map(({ id }) => id))}
              />
            </Row>
          )
        }
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            isSelected={selectedIds.includes(applicant.id)}
            onToggle={() => toggleApplicant(applicant.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={UserRoundCheck}
            title={t('admin.applicants.emptyTitle')}
            message={t('admin.applicants.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
