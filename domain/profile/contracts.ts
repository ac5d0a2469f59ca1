import { z } from 'zod';

import { defineCallable } from '../callable';
import { createLineSchema, emptySchema, MAX_NAME_LENGTH } from '../fields';
import { localeSchema } from '../locale';
import { notificationSettingsSchema } from '../notifications/settings';

/** Changes only the fields that are present. */
export const updateProfileContract = defineCallable({
  name: 'updateProfile',
  access: 'account',
  input: z
    .strictObject({
      firstName: createLineSchema(MAX_NAME_LENGTH),
      locale: localeSchema,
      biometricLock: z.boolean(),
      notificationSettings: notificationSettingsSchema,
    })
    .partial(),
  output: emptySchema,
});
