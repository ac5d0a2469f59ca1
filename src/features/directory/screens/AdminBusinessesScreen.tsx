import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { StackScreen } from '@/components/Screen';
import { useIsOffline } from '@/lib/connection';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { BUSINESS_STATUSES, businessSchema } from '@domain/directory/business';
import { buildBusinessesQuery } from '@domain/directory/queries';

import { BusinessList } from '../components/BusinessList';

export function AdminBusinessesScreen({ params }: ScreenProps<'AdminBusinesses'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState(() =>
    businessSchema.shape.status.catch('pending').parse(params?.status),
  );
  return (
    <StackScreen
      title={t('directory.title')}
      footer={
        <Button
          label={t('directory.admin.create')}
          icon={Plus}
          isDisabled={isOffline}
          onPress={() => openScreen('BusinessOwnerPicker')}
        />
      }
    >
      <BusinessList
        query={buildBusinessesQuery(status)}
        cacheKey={`businessList/${status}`}
        filters={
          <ChipGroup
            options={BUSINESS_STATUSES.map((value) => ({ value, label: t(`directory.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        emptyText={t(`directory.admin.empty.${status}`, { returnObjects: true })}
      />
    </StackScreen>
  );
}
