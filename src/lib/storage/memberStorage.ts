import type { z } from 'zod';

import { getMember } from '../session/sessionStore';
import { CACHE_KEY_PREFIX, removeEntries } from './deviceStorage';
import { createStoredValue, type StoredValue } from './storedValue';

function getMemberKey(scope: 'cache' | 'durable', name: string): string | null {
  const member = getMember();
  return member && `${scope}/${member.id}/${name}`;
}

/** The signed-in member's value. It is erased at sign-out and when another member signs in. */
export function defineMemberCache<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  return createStoredValue(() => getMemberKey('cache', name), schema, defaultValue);
}

/** The signed-in member's value, for unsynced work. It survives sign-out and returns at her next sign-in. */
export function defineDurableMemberValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  return createStoredValue(() => getMemberKey('durable', name), schema, defaultValue);
}

export function eraseMemberCaches(retainedMemberId: string | null = null): Promise<void> {
  return removeEntries((key) => key.startsWith(CACHE_KEY_PREFIX) && key.split('/')[1] !== retainedMemberId);
}

export function eraseDurableValues(memberId: string): Promise<void> {
  return removeEntries((key) => key.startsWith(`durable/${memberId}/`));
}
