import type { z } from 'zod';

import { readEntry, removeEntries, useDeviceStorage, writeEntry } from './deviceStorage';

/** A write is visible to readers at once; its promise resolves when it is on disk. */
export interface StoredValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => Promise<void>;
  updateValue: (computeValue: (currentValue: Value) => Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

/** While `getKey` returns `null`, the value is `defaultValue` and writes reject. */
export function createStoredValue<Value>(
  getKey: () => string | null,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  function getValue(): Value {
    const key = getKey();
    const value = key === null ? undefined : readEntry(key, schema);
    return value === undefined ? defaultValue : value;
  }
  function setValue(value: Value): Promise<void> {
    const key = getKey();
    return key === null
      ? Promise.reject(new Error('A member-scoped write needs a signed-in member.'))
      : writeEntry(key, value);
  }
  return {
    getValue,
    setValue,
    updateValue: (computeValue) => setValue(computeValue(getValue())),
    removeValue: () => removeEntries((key) => key === getKey()),
  };
}

/** A value that belongs to the device, whoever is signed in. */
export function defineDeviceValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  return createStoredValue(() => `device/${name}`, schema, defaultValue);
}

export function useStoredValue<Value>({ getValue }: StoredValue<Value>): Value {
  return useDeviceStorage(getValue);
}
