import { z } from 'zod';

import { getMember } from '@/lib/session/sessionStore';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import { readInstallReferrer } from '@/platform/installReferrer';
import { parseInstallReferrer } from '@domain/links/invitation';

import { pendingInvitation } from '../store/pendingInvitation';
import { receiveInvitation } from './receiveInvitation';

/** Google Play reports the same referrer at every launch. */
const hasReadInstallReferrer = defineDeviceValue('hasReadInstallReferrer', z.boolean(), false);

/** Opens the invitation whose landing page led to this installation, unless a link has already supplied one. */
export async function receiveInstallInvitation(): Promise<void> {
  if (hasReadInstallReferrer.getValue() || getMember() !== null) return;
  const invitation = parseInstallReferrer(await readInstallReferrer());
  if (invitation !== null && pendingInvitation.getValue() === null) receiveInvitation(invitation);
  await hasReadInstallReferrer.setValue(true);
}
