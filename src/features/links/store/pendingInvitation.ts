import { defineDeviceValue } from '@/lib/storage/storedValue';
import { invitationSchema } from '@domain/links/invitation';

/** The last link that a guest or pending member opened. It pre-fills sign-up. */
export const pendingInvitation = defineDeviceValue('pendingInvitation', invitationSchema.nullable(), null);
