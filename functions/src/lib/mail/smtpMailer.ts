import type { Transporter } from 'nodemailer';

import type { Mailer } from '../providers/mailer';

/** A member waits for this on the sign-in screen; nodemailer's defaults are minutes long. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  let transporter: Transporter | undefined;
  return {
    sendMail: async (message) => {
      // Imported on first use, because most functions never send mail.
      const { createTransport } = await import('nodemailer');
      transporter ??= createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transporter.sendMail({ ...message, from: { name: 'Mimoza', address: senderAddress } });
    },
  };
}
