import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { useMutation } from '@/hooks/useMutation';
import { signIn, signOut } from '@/lib/session/sessionActions';

import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export function TestLoginList({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const switchLogin = useMutation(async (email: string) => {
    await signOut();
    await signIn((backend) => backend.signInWithPassword(email, TEST_PASSWORD));
    onSignedIn();
  });
  return (
    <Section title="Test logins">
      <Row isWrapping>
        {Object.entries(TEST_LOGINS).map(([loginName, { firstName, email }]) => (
          <Button
            key={loginName}
            label={`${firstName} (${loginName})`}
            variant="secondary"
            isCompact
            isDisabled={switchLogin.isDisabled}
            onPress={() => switchLogin.runMutation(email)}
          />
        ))}
      </Row>
    </Section>
  );
}
