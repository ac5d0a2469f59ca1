import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { layoutStyles, Row } from '@/components/Layout';
import { useMutation } from '@/hooks/useMutation';
import type { Member } from '@domain/members/member';

import { changeMemberStatus } from '../services/changeMemberStatus';
import { ReasonSheet } from './ReasonSheet';

export function DecisionButtons({ applicants }: { applicants: readonly Member[] }): ReactNode {
  const { t } = useTranslation();
  const [applicantsToDecline, setApplicantsToDecline] = useState<readonly Member[] | null>(null);
  const approval = useMutation(() => changeMemberStatus(applicants, 'member_approved'));
  const isDisabled = approval.isDisabled || applicants.length === 0;
  return (
    <Row>
      <Button
        label={t('admin.actions.member_declined')}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => setApplicantsToDecline(applicants)}
        style={layoutStyles.fill}
      />
      <Button
        label={t('admin.actions.member_approved')}
        isLoading={approval.isPending}
        isDisabled={isDisabled}
        onPress={approval.runMutation}
        style={layoutStyles.fill}
      />
      {applicantsToDecline !== null && (
        <ReasonSheet
          members={applicantsToDecline}
          action="member_declined"
          onClose={() => setApplicantsToDecline(null)}
        />
      )}
    </Row>
  );
}
