import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 };

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for a repeat of the same mail, so that mailboxes keep one copy. */
  id?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Mail is plain text only, so that nothing a user typed is ever markup. Null without an SMTP server. */
export function mailerFor({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({ url: SMTP_URL, ...SMTP_TIMEOUTS });
  const domain = /@([^\s>]+)>?$/.exec(MAIL_FROM)?.[1] ?? 'localhost';
  return {
    async send({ id, ...mail }) {
      await transport.sendMail({
        ...mail,
        from: MAIL_FROM,
        messageId: id && `<${id}@${domain}>`,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

/** The mail server said that this recipient will never do, as opposed to being down or busy. */
export const isRejectedRecipient = (error: unknown): boolean =>
  error instanceof Error &&
  'command' in error &&
  error.command === 'RCPT TO' &&
  'responseCode' in error &&
  Number(error.responseCode) >= 500;
