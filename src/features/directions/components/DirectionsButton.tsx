import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useMutation } from '@/hooks/useMutation';
import { listMapApps } from '@/platform/mapApps';
import type { MapApp, Venue } from '@domain/directions/mapUrls';

import { DirectionsSheet } from './DirectionsSheet';

export function DirectionsButton({
  venue,
  label,
  style,
}: { venue: Venue } & Partial<Pick<ButtonProps, 'label' | 'style'>>): ReactNode {
  const { t } = useTranslation();
  const [mapApps, setMapApps] = useState<MapApp[] | null>(null);
  const { runMutation } = useMutation(async () => setMapApps(await listMapApps(venue)), {
    allowsOffline: true,
  });
  return (
    <>
      <Button
        label={label ?? t('directions.title')}
        icon={Navigation}
        variant="secondary"
        style={style}
        onPress={runMutation}
      />
      {mapApps && <DirectionsSheet venue={venue} mapApps={mapApps} onClose={() => setMapApps(null)} />}
    </>
  );
}
