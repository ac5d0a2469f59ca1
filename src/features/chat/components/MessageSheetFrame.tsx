import Copy from 'lucide-react-native/icons/copy';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import { copyText } from '@/platform/sharing';

interface MessageSheetFrameProps extends PropsWithChildren {
  title: string;
  body: string;
  warning?: string | null;
  onClose: () => void;
}

/** Quotes a message and offers to copy it. `children` are further `ListRow`s. */
export function MessageSheetFrame({
  title,
  body,
  warning = null,
  onClose,
  children,
}: MessageSheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const copying = useMutation(
    async () => {
      await copyText(body);
      onClose();
      showToast(t('common.copied'));
    },
    { allowsOffline: true },
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary" numberOfLines={4}>
        {body || t('chat.photo')}
      </AppText>
      <Notice tone="warning" message={warning} />
      <RowGroup>
        {body !== '' && (
          <ListRow
            icon={Copy}
            title={t('chat.message.copy')}
            hasChevron={false}
            onPress={copying.runMutation}
          />
        )}
        {children}
      </RowGroup>
    </Sheet>
  );
}
