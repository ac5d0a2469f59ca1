import { z } from 'zod';

import { defineCollection } from '../collection';
import { countSchema, idSchema, instantSchema, makeNullable, mediaUrlSchema } from '../fields';
import { localeSchema } from '../locale';
import { notificationSettingsSchema } from '../notifications/settings';
import { createSearchTokens, searchTokensSchema } from '../search';

export const memberStatusSchema = z.enum(['pending', 'active', 'suspended']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const memberRoleSchema = z.enum(['member', 'admin']);

export const memberSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  firstName: z.string(),
  photoUrl: makeNullable(mediaUrlSchema),
  role: memberRoleSchema,
  tier: z.enum(['standard', 'vip']),
  vipExpiresAt: makeNullable(instantSchema),
  status: memberStatusSchema,
  statusReason: makeNullable(z.string()),
  /** The first activation. A suspended member without one is a declined applicant. */
  activatedAt: makeNullable(instantSchema),
  referralCode: z.string(),
  referredBy: makeNullable(idSchema),
  referralCount: countSchema,
  locale: localeSchema,
  biometricLock: z.boolean().default(false),
  hasPassword: z.boolean().default(false),
  /** The last password change, in whole seconds like an ID token's sign-in time. Older sessions are revoked. */
  sessionsValidSince: makeNullable(instantSchema),
  notificationSettings: notificationSettingsSchema.prefault({}),
  termsVersion: countSchema,
  searchTokens: searchTokensSchema,
  createdAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;
export const memberCollection = defineCollection('members', memberSchema);

/** The part of a member that other members can read. */
export const profileSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  photoUrl: makeNullable(mediaUrlSchema),
  isVip: z.boolean().default(false),
  searchTokens: searchTokensSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export const profileCollection = defineCollection('profiles', profileSchema);

/** The expiry decides, because `tier` is only rewritten at the next reconciliation. */
export function isVip(member: Pick<Member, 'vipExpiresAt'>, now: Date): boolean {
  return member.vipExpiresAt !== null && member.vipExpiresAt > now;
}

/** A member who is not active keeps her name in old conversations, but no search finds her. */
export function createProfile(member: Member): Profile {
  return {
    id: member.id,
    firstName: member.firstName,
    photoUrl: member.photoUrl,
    isVip: member.tier === 'vip',
    searchTokens: member.status === 'active' ? createSearchTokens(member.firstName) : [],
  };
}
