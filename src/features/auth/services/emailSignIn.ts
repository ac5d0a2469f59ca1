import { callFunction } from '@/lib/backend/callFunction';
import { getLocale } from '@/lib/locale';
import {
  redeemRecoveryLinkContract,
  requestEmailCodeContract,
  requestRecoveryContract,
  verifyEmailCodeContract,
  type SessionGrant,
} from '@domain/auth/contracts';
import type { EmailCodePurpose } from '@domain/auth/emailCode';

import { useEmailSignInStore } from '../store/emailSignInStore';
import { startGrantedSession } from './startSession';

export interface CodeSubmission {
  email: string;
  code: string;
  /** The same for every attempt on one form, so that a code survives a lost response. */
  requestId: string;
}

export async function requestEmailCode(email: string, purpose: EmailCodePurpose): Promise<void> {
  const recipient = { email, locale: getLocale() };
  if (purpose === 'recovery') await callFunction(requestRecoveryContract, recipient);
  else await callFunction(requestEmailCodeContract, { ...recipient, purpose });
}

async function completeEmailSignIn(grant: SessionGrant): Promise<void> {
  await startGrantedSession(grant);
  useEmailSignInStore.setState({ memberId: grant.memberId });
}

export async function signInWithCode(submission: CodeSubmission): Promise<void> {
  await completeEmailSignIn(await callFunction(verifyEmailCodeContract, submission));
}

export async function signInWithRecoveryLink(token: string, requestId: string): Promise<void> {
  await completeEmailSignIn(await callFunction(redeemRecoveryLinkContract, { token, requestId }));
}

/** Gives the current member a new sign-in time. Her uid is unchanged, so her screens stay mounted. */
export async function renewSignIn(submission: CodeSubmission): Promise<void> {
  await startGrantedSession(await callFunction(verifyEmailCodeContract, submission));
}
