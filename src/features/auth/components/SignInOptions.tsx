import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';
import { useMutation } from '@/hooks/useMutation';
import { openScreen } from '@/lib/routes/navigation';

import { useCodeRequest } from '../core/useCodeRequest';
import { signInWithPasskey } from '../services/passkeySignIn';
import { CodeRequestField } from './CodeRequestField';

function PasskeyButton(): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const signIn = useMutation(
    async () => {
      setIsDismissed(false);
      setIsDismissed(!(await signInWithPasskey()));
    },
    { errorDisplay: 'inline' },
  );
  return (
    <>
      <SubmitButton label={t('auth.welcome.usePasskey')} icon={Fingerprint} mutation={signIn} />
      {isDismissed && <Notice tone="neutral" icon={Info} message={t('auth.welcome.noPasskey')} />}
    </>
  );
}

/** The same options for every email, so that they reveal nothing about an account. */
export function SignInOptions(): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest('sign_in');
  function openWithEmail(name: 'PasswordSignIn' | 'Recovery' | 'SignUp'): void {
    const email = codeRequest.form.getValues('email').trim();
    openScreen(name, email === '' ? undefined : { email });
  }
  return (
    <Column>
      <CodeRequestField {...codeRequest} />
      <PasskeyButton />
      <Row gap="md">
        <Column isFilling>
          <Divider />
        </Column>
        <AppText color="textMuted">{t('auth.welcome.or')}</AppText>
        <Column isFilling>
          <Divider />
        </Column>
      </Row>
      <SubmitButton
        label={t('auth.code.request')}
        icon={Mail}
        variant="secondary"
        mutation={codeRequest.submission}
      />
      <Button
        label={t('auth.welcome.usePassword')}
        icon={KeyRound}
        variant="secondary"
        onPress={() => openWithEmail('PasswordSignIn')}
      />
      <View>
        <Button label={t('auth.recovery.title')} variant="text" onPress={() => openWithEmail('Recovery')} />
        <Touchable onPress={() => openWithEmail('SignUp')} style={styles.signUpButton}>
          <AppText color="textMuted" isCentered>
            {t('auth.welcome.newHere')}{' '}
            <AppText variant="bodyStrong" color="accent">
              {t('auth.signUp.title')}
            </AppText>
          </AppText>
        </Touchable>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  signUpButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
