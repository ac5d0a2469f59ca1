import type { Localized } from '@domain/locale';
import type { NotificationText } from '@domain/notifications/notification';
import type { finishPasskeyRegistrationContract } from '@domain/passkeys/contracts';
import { passkeyCollection, type Passkey } from '@domain/passkeys/passkey';
import { buildMemberPasskeysQuery } from '@domain/passkeys/queries';
import { readMember } from '@server/features/members';
import { deliverNotification } from '@server/features/notifications';
import type { CallerContext, Handler, HandlerInput } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { createQuery, getReference } from '@server/lib/firestore';

import { consumeChallenge } from './challenges';
import { enforcePasskeyLimit, readOwnPasskey } from './passkeyDocuments';
import { verifyAttestation } from './relyingParty';

const NOTICES: Localized<(name: string) => NotificationText> = {
  en: (name) => ({
    title: 'A passkey was added to your account',
    body: `The passkey “${name}” can now sign in to your account. If you didn’t add it, remove it under Profile → Passkeys, then set a new password to sign out other devices.`,
  }),
  tr: (name) => ({
    title: 'Hesabına bir geçiş anahtarı eklendi',
    body: `Artık “${name}” adlı geçiş anahtarıyla hesabına giriş yapılabilir. Bunu sen eklemediysen Profil → Geçiş anahtarları bölümünden kaldır, ardından diğer cihazlardaki oturumları kapatmak için yeni bir şifre belirle.`,
  }),
};

async function storePasskey(
  context: CallerContext,
  passkeyId: string,
  { challenge, attestation, name }: HandlerInput<typeof finishPasskeyRegistrationContract>,
): Promise<Passkey> {
  const { firestore, settings, caller, getCurrentTime } = context;
  await consumeChallenge(context, challenge, caller.id);
  const passkey: Passkey = {
    ...(await verifyAttestation(settings, challenge, attestation)),
    id: passkeyId,
    memberId: caller.id,
    name,
    createdAt: getCurrentTime(),
    lastUsedAt: null,
  };
  await firestore.runTransaction(async (transaction) => {
    // Fails when the account was deleted since the request began.
    await readMember(firestore, transaction, caller.id);
    const { reference } = await readOwnPasskey(context, transaction, passkeyId);
    const { size } = await transaction.get(createQuery(firestore, buildMemberPasskeysQuery(caller.id)));
    enforcePasskeyLimit(size);
    transaction.set(reference, passkey);
  });
  return passkey;
}

/** The challenge proves the recent sign-in: only `startPasskeyRegistration` issues one for the caller. */
export const finishPasskeyRegistration: Handler<typeof finishPasskeyRegistrationContract> = async (
  context,
  input,
) => {
  const { firestore, caller } = context;
  const passkeyId = deriveDocumentId(input.attestation.id);
  const storedPasskey = (await getReference(firestore, passkeyCollection, passkeyId).get()).data();
  const isRetry = storedPasskey?.memberId === caller.id;
  const { name, createdAt } = isRetry ? storedPasskey : await storePasskey(context, passkeyId, input);
  await deliverNotification(context, {
    idempotencyKey: `passkeyAdded/${passkeyId}/${createdAt.toISOString()}`,
    recipientIds: [caller.id],
    category: 'account',
    destination: null,
    composeText: (locale) => NOTICES[locale](name),
  });
  return { passkeyId };
};
