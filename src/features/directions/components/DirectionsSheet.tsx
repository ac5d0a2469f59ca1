import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { logError, runInBackground } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { defineDeviceValue, useStoredValue } from '@/lib/storage/storedValue';
import { openMapApp } from '@/platform/mapApps';
import { copyText } from '@/platform/sharing';
import { MAP_APPS, type MapApp, type Venue } from '@domain/directions/mapUrls';

const preferredMapApp = defineDeviceValue('mapApp', z.enum(MAP_APPS).nullable(), null);

export function DirectionsSheet({
  venue,
  mapApps,
  onClose,
}: {
  venue: Venue;
  mapApps: MapApp[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const preferredApp = useStoredValue(preferredMapApp);
  const orderedApps = [...mapApps].sort(
    (left, right) => Number(right === preferredApp) - Number(left === preferredApp),
  );

  function chooseMapApp(mapApp: MapApp): void {
    openMapApp(mapApp, venue).then(
      () => {
        onClose();
        runInBackground('Storing the map app', preferredMapApp.setValue(mapApp));
      },
      (error: unknown) => {
        logError(`Opening map app ${mapApp}`, error);
        showToast(t('directions.noMapApp'), 'error');
      },
    );
  }

  const copyAddress = useMutation(
    async () => {
      await copyText(`${venue.venueName}, ${venue.address}`);
      onClose();
      showToast(t('directions.addressCopied'));
    },
    { allowsOffline: true },
  );

  return (
    <Sheet title={t('directions.title')} onClose={onClose}>
      <RowGroup>
        <ListRow icon={MapPin} title={venue.venueName} subtitle={venue.address} />
      </RowGroup>
      {orderedApps.map((mapApp, index) => (
        <Button
          key={mapApp}
          label={t(`directions.apps.${mapApp}`)}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => chooseMapApp(mapApp)}
        />
      ))}
      <Button
        label={t('directions.copyAddress')}
        icon={Copy}
        variant="text"
        onPress={copyAddress.runMutation}
      />
    </Sheet>
  );
}
