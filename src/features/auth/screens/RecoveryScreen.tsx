import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { Hint } from '@/components/Notice';
import type { ScreenProps } from '@/lib/routes';
import { getServices } from '@/lib/services';

import { CodeRequestField } from '../components/CodeRequestField';
import { FormScreen } from '../components/FormScreen';
import { useCodeRequest } from '../core/useCodeRequest';

export function RecoveryScreen({ params }: ScreenProps<'Recovery'>): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest('recovery', params?.email);
  return (
    <FormScreen
      title={t('auth.recovery.title')}
      heading={t('auth.recovery.heading')}
      message={t('auth.recovery.message')}
    >
      <CodeRequestField {...codeRequest} />
      <SubmitButton label={t('auth.recovery.send')} icon={Mail} mutation={codeRequest.submission} />
      <Hint
        icon={LifeBuoy}
        message={t('auth.recovery.support', { email: getServices().settings.supportEmail })}
      />
    </FormScreen>
  );
}
