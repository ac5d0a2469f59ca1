import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';

import { logError, runInBackground } from '../logging';

/** An incompatible change to a stored format needs a new version and a migration in `loadDeviceStorage`. */
const KEY_PREFIX = 'mimoza/v1/';

/** Entries under this prefix can be downloaded again. */
export const CACHE_KEY_PREFIX = 'cache/';
/** Android stores a row above its 2 MB cursor window, but can never read it again. */
const MAX_ENTRY_BYTES = 1_900_000;

/** An entry holds its JSON text until the first read, so start-up parses only what it shows. */
interface Entry {
  text?: string;
  value?: unknown;
}

/** An in-memory mirror of AsyncStorage, which lets the first render read it synchronously. */
export const useDeviceStorage = create<Record<string, Entry | undefined>>(() => ({}));

/** An unreadable cache entry reads as `null`. Any other unreadable entry rejects. */
async function readItem(key: string): Promise<[key: string, text: string | null]> {
  try {
    return [key, await AsyncStorage.getItem(key)];
  } catch (error) {
    if (!key.startsWith(KEY_PREFIX + CACHE_KEY_PREFIX)) throw error;
    logError(`Reading storage entry ${key}`, error);
    return [key, null];
  }
}

/** One unreadable entry fails a whole `multiGet`. */
async function readItemsSeparately(keys: string[]): ReturnType<typeof AsyncStorage.multiGet> {
  const pairs = await Promise.all(keys.map(readItem));
  for (const [key, text] of pairs) {
    if (text === null) runInBackground(`Removing storage entry ${key}`, AsyncStorage.removeItem(key));
  }
  return pairs;
}

export async function loadDeviceStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const pairs = await AsyncStorage.multiGet(keys).catch(() => readItemsSeparately(keys));
  const entries = pairs.flatMap(([key, text]) =>
    text === null ? [] : [[key.slice(KEY_PREFIX.length), { text }] as const],
  );
  useDeviceStorage.setState(Object.fromEntries(entries), true);
}

/** A corrupt entry is logged and read as missing. */
export function readEntry<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
  const entry = useDeviceStorage.getState()[key];
  if (entry?.text !== undefined) {
    try {
      entry.value = schema.parse(JSON.parse(entry.text), { jitless: true });
    } catch (error) {
      logError(`Parsing storage entry ${key}`, error);
    }
    delete entry.text;
  }
  return entry?.value as Value | undefined;
}

async function writeItem(key: string, text: string): Promise<void> {
  const { byteLength } = new TextEncoder().encode(text);
  if (byteLength > MAX_ENTRY_BYTES) {
    throw new Error(`Storage entry ${key} has ${byteLength} bytes; the maximum is ${MAX_ENTRY_BYTES}.`);
  }
  await AsyncStorage.setItem(key, text);
}

export function writeEntry(key: string, value: unknown): Promise<void> {
  // The write is queued first, so that a write made by a store listener is queued after it.
  const write = writeItem(KEY_PREFIX + key, JSON.stringify(value));
  useDeviceStorage.setState({ [key]: { value } });
  return write;
}

export async function removeEntries(isMatch: (key: string) => boolean): Promise<void> {
  const entries = Object.entries(useDeviceStorage.getState());
  const removedKeys = entries.flatMap(([key]) => (isMatch(key) ? [KEY_PREFIX + key] : []));
  if (removedKeys.length === 0) return;
  const removal = AsyncStorage.multiRemove(removedKeys);
  useDeviceStorage.setState(Object.fromEntries(entries.filter(([key]) => !isMatch(key))), true);
  await removal;
}
