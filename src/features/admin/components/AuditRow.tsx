import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { isMemberAction, type AuditEntry } from '@domain/audit/auditEntry';

import { useMemberName } from '../core/useMemberName';

export function AuditRow({
  entry: { action, actorId, targetId, targetLabel, reason, createdAt },
  showsTarget = true,
  onPress,
}: {
  entry: AuditEntry;
  showsTarget?: boolean;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const actorName = useMemberName(actorId);
  const memberName = useMemberName(showsTarget && isMemberAction(action) ? targetId : null, '');
  const time = `${formatDate(createdAt, 'dateWithYear')} ${formatDate(createdAt, 'time')}`;
  return (
    <ListRow
      leading={<Avatar name={actorName} />}
      title={[t(`admin.audit.actions.${action}`), targetLabel ?? memberName].filter(Boolean).join(': ')}
      subtitle={[reason, `${actorName} · ${time}`].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
