import { idSchema } from '../fields';
import { QR_TOKEN_LENGTH, type Ticket } from './ticket';

interface QrContent {
  ticketId: string;
  qrToken: string;
}

const QR_TEXT_PATTERN = new RegExp(`^T:([^:]+):([\\w-]{${QR_TOKEN_LENGTH}})$`);

export function buildQrText(ticket: Pick<Ticket, 'id' | 'qrToken'>): string {
  return `T:${ticket.id}:${ticket.qrToken}`;
}

export function parseQrText(qrText: string): QrContent | null {
  const [, ticketId, qrToken] = QR_TEXT_PATTERN.exec(qrText.trim()) ?? [];
  if (ticketId === undefined || qrToken === undefined) return null;
  return idSchema.safeParse(ticketId).success ? { ticketId, qrToken } : null;
}
