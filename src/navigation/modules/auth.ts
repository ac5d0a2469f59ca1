import { PasswordRow } from '@/features/auth/components/PasswordRow';
import { RecentSignInHost } from '@/features/auth/components/RecentSignInHost';
import { RecoveryLinkHost } from '@/features/auth/components/RecoveryLinkHost';
import { SessionRevocationListener } from '@/features/auth/components/SessionRevocationListener';
import { EmailCodeScreen } from '@/features/auth/screens/EmailCodeScreen';
import { PasswordScreen } from '@/features/auth/screens/PasswordScreen';
import { PasswordSignInScreen } from '@/features/auth/screens/PasswordSignInScreen';
import { RecoveryScreen } from '@/features/auth/screens/RecoveryScreen';
import { SignUpScreen } from '@/features/auth/screens/SignUpScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { LockGate } from '@/features/lock/components/LockGate';
import { LockRow } from '@/features/lock/components/LockRow';
import { PasskeyOffer } from '@/features/passkeys/components/PasskeyOffer';
import { PasskeysRow } from '@/features/passkeys/components/PasskeysRow';
import { PasskeysScreen } from '@/features/passkeys/screens/PasskeysScreen';

import { ACCOUNT_HOLDERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const authModule: NavigationModule = {
  screens: {
    Welcome: { path: 'welcome', audiences: ['guest'], getComponent: () => WelcomeScreen },
    SignUp: { path: 'sign-up', audiences: ['guest'], getComponent: () => SignUpScreen },
    PasswordSignIn: { path: 'sign-in', audiences: ['guest'], getComponent: () => PasswordSignInScreen },
    Recovery: { path: 'sign-in/help', audiences: ['guest'], getComponent: () => RecoveryScreen },
    EmailCode: { path: 'code/:purpose/:email', audiences: ['guest'], getComponent: () => EmailCodeScreen },
    Password: { path: 'password', audiences: ACCOUNT_HOLDERS, getComponent: () => PasswordScreen },
    Passkeys: { path: 'passkeys', audiences: ACCOUNT_HOLDERS, getComponent: () => PasskeysScreen },
  },
  slots: {
    appOverlays: [
      () => RecoveryLinkHost,
      () => PasskeyOffer,
      () => RecentSignInHost,
      () => SessionRevocationListener,
    ],
    securityRows: [() => LockRow, () => PasskeysRow, () => PasswordRow],
  },
  getContentWrapper: () => LockGate,
};
