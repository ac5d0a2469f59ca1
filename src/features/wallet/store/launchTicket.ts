import AsyncStorage from '@react-native-async-storage/async-storage';

import { isWalletLaunch } from '@/platform/launchRoute';

import { TICKET_TEXT_FIELDS, type TicketText } from '../core/ticketText';

/** Outside the device storage module, whose schemas would load zod before the first frame. */
const STORAGE_KEY = 'mimoza/launchTicket/v1';

export interface LaunchTicket extends TicketText {
  arrivalTimeMs: number;
  endTimeMs: number;
}

function isLaunchTicket(value: unknown): value is LaunchTicket {
  const fields = Object(value) as Record<string, unknown>;
  return TICKET_TEXT_FIELDS.every((name) => typeof fields[name] === 'string');
}

/** The stored ticket, when this launch will show the Wallet. */
export async function readLaunchTicket(): Promise<TicketText | null> {
  const value: unknown = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  const nowMs = Date.now();
  return isLaunchTicket(value) && nowMs < value.endTimeMs && isWalletLaunch(nowMs >= value.arrivalTimeMs)
    ? value
    : null;
}

export function writeLaunchTicket(launchTicket: LaunchTicket | null): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(launchTicket));
}
