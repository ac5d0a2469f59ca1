import { randomUUID } from 'node:crypto';

import type { setPasswordContract } from '@domain/auth/contracts';
import type { Localized } from '@domain/locale';
import { memberCollection } from '@domain/members/member';
import type { NotificationText } from '@domain/notifications/notification';
import { HOUR_MS } from '@domain/time/durations';
import { deliverNotification } from '@server/features/notifications';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';

import { claimAuthEmail } from './grantSession';
import { requireRecentSignIn } from './requireRecentSignIn';
import { revokeSessions } from './revokeSessions';

const PASSWORD_CHANGE_LIMIT: RateLimit = { name: 'setPassword', maxCount: 10, windowMs: HOUR_MS };

const NOTICES: Localized<NotificationText> = {
  en: {
    title: 'Your account has a new password',
    body: 'Your other devices will need to sign in again. If this wasn’t you, choose “Can’t sign in” in the app, then change your password and check your passkeys.',
  },
  tr: {
    title: 'Hesabın için yeni bir şifre belirlendi',
    body: 'Diğer cihazlarında yeniden giriş yapman gerekecek. Bunu sen yapmadıysan uygulamada “Giriş yapamıyorum” seçeneğine dokun, ardından şifreni değiştir ve geçiş anahtarlarını kontrol et.',
  },
};

export const setPassword: Handler<typeof setPasswordContract> = async (context, { password, pushToken }) => {
  const { auth, firestore, caller } = context;
  requireRecentSignIn(context);
  await enforceRateLimit(context, PASSWORD_CHANGE_LIMIT, caller.id);

  await claimAuthEmail(auth, caller);
  await auth.updateUser(caller.id, { password });
  await getReference(firestore, memberCollection, caller.id).update({ hasPassword: true });
  await deliverNotification(context, {
    // Not a client-supplied id, which an intruder could repeat to suppress the notice.
    idempotencyKey: `passwordSet/${randomUUID()}`,
    recipientIds: [caller.id],
    category: 'account',
    destination: null,
    composeText: (locale) => NOTICES[locale],
  });
  const customToken = await auth.createCustomToken(caller.id);
  // Last, because this request's own session cannot retry a failed step afterwards.
  const sessionsValidSince = await revokeSessions(context, pushToken);
  return { customToken, memberId: caller.id, sessionsValidSince: sessionsValidSince.toISOString() };
};
