import { z } from 'zod';

import { defineCallable } from '../callable';
import { createLineSchema, emptySchema, MAX_NAME_LENGTH, mediaUrlSchema } from '../fields';
import { localeSchema } from '../locale';
import { notificationSettingsSchema } from '../notifications/settings';

export const profileFormSchema = z.object({
  firstName: createLineSchema(MAX_NAME_LENGTH),
  photoUrl: mediaUrlSchema.nullable(),
});

/** Changes only the fields that are present. */
export const updateProfileContract = defineCallable({
  name: 'updateProfile',
  access: 'account',
  input: z
    .strictObject({
      ...profileFormSchema.shape,
      locale: localeSchema,
      biometricLock: z.boolean(),
      notificationSettings: z.strictObject(notificationSettingsSchema.shape),
    })
    .partial(),
  output: emptySchema,
});
