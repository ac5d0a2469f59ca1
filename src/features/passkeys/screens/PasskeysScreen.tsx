import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useMutation } from '@/hooks/useMutation';

import { PasskeyList } from '../components/PasskeyList';
import { addPasskey } from '../services/passkeyActions';
import { usePasskeys } from '../store/passkeyStore';

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePasskeys();
  const addition = useMutation(addPasskey, { errorDisplay: 'inline' });
  return (
    <StackScreen
      title={t('passkeys.title')}
      footer={<SubmitButton label={t('passkeys.add')} icon={Plus} mutation={addition} />}
    >
      <ScrollContent>
        <LoadPlaceholder state={query} />
        {query.value && <PasskeyList passkeys={query.value.passkeys} />}
      </ScrollContent>
    </StackScreen>
  );
}
