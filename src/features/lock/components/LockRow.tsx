import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import { useMutation } from '@/hooks/useMutation';
import { useStoredValue } from '@/lib/storage/storedValue';

import { setLockEnabled } from '../services/lockActions';
import { lockPreference } from '../store/lockStore';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useStoredValue(lockPreference);
  const { runMutation } = useMutation(setLockEnabled, { allowsOffline: true });
  return <SwitchRow icon={ScanFace} title={t('lock.setting')} value={isEnabled} onChange={runMutation} />;
}
