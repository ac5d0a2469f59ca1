import { z } from 'zod';

import { destinationSchema, type Destination } from '@domain/destination';
import { idSchema } from '@domain/fields';

import { runInBackground } from '../logging';
import { defineDeviceValue } from '../storage/storedValue';

/** Stored, so that it survives sign-in, a restart, approval and unlock. */
export const pendingDestination = defineDeviceValue(
  'pendingDestination',
  z.object({ destination: destinationSchema, recipientId: idSchema.nullable() }).nullable(),
  null,
);

/** Opens `destination` once an active member has the app unlocked. A `recipientId` restricts it to that member. */
export function openDestination(destination: Destination, recipientId: string | null = null): void {
  runInBackground(
    'Storing the pending destination',
    pendingDestination.setValue({ destination, recipientId }),
  );
}
