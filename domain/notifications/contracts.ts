import { z } from 'zod';

import { defineCallable } from '../callable';
import { emptySchema, idSchema } from '../fields';
import { deviceRegistrationSchema, pushDeviceSchema } from './push';

/** A token belongs to the member who registered it last. */
export const registerDeviceTokenContract = defineCallable({
  name: 'registerDeviceToken',
  access: 'member',
  input: pushDeviceSchema,
  output: emptySchema,
});

/** Open to guests, because a device that signed out offline has no credentials left. The token is its proof. */
export const removeDeviceTokenContract = defineCallable({
  name: 'removeDeviceToken',
  access: 'guest',
  input: deviceRegistrationSchema,
  output: emptySchema,
});

export const markNotificationReadContract = defineCallable({
  name: 'markNotificationRead',
  access: 'member',
  input: z.object({ notificationId: idSchema }),
  output: emptySchema,
});

export const markInboxReadContract = defineCallable({
  name: 'markInboxRead',
  access: 'member',
  input: emptySchema,
  output: emptySchema,
});
