import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { openTab } from '@/lib/routes/navigation';
import { businessCollection, type Business } from '@domain/directory/business';

export function BusinessLoader({
  businessId,
  children,
}: {
  businessId: string;
  children: (business: Business) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection={businessCollection}
      documentId={businessId}
      title={t('directory.detail.title')}
      notFoundState={
        <EmptyState
          icon={Store}
          title={t('directory.notFound.title')}
          message={t('directory.notFound.message')}
        >
          <Button
            label={t('directory.browse')}
            variant="secondary"
            onPress={() => openTab('Community', { segment: 'directory' })}
          />
        </EmptyState>
      }
    >
      {children}
    </DocumentLoader>
  );
}
