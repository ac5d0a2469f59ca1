import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';

export function PasswordRow(): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useMember();
  return (
    <ListRow
      icon={RectangleEllipsis}
      title={t('auth.password.label')}
      subtitle={t(hasPassword ? 'auth.password.change' : 'auth.password.notSet')}
      onPress={() => openScreen('Password')}
    />
  );
}
