import type { QuerySpec } from '../collection';
import { memberCollection, type Member } from '../members/member';
import { emailCodeCollection, type EmailCode } from './emailCode';

export function buildEmailOwnerQuery(email: string): QuerySpec<Member> {
  return { collection: memberCollection, filters: [['email', '==', email]], limit: 1 };
}

export function buildRecoveryLinkQuery(linkTokenHash: string): QuerySpec<EmailCode> {
  return { collection: emailCodeCollection, filters: [['linkTokenHash', '==', linkTokenHash]], limit: 1 };
}
