import type {Settings} from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for every attempt at one mail, so that a mailbox can drop a repeat. */
  id?: string;
}

/** Resolves once the mail server has taken the mail. */
export type SendMail = (mail: Mail) => Promise<void>;

/** How long the mail server may stay silent at any step. */
const TIMEOUT = 30_000;

export function smtpSender({
  SMTP_URL,
  PUBLIC_URL,
  MAIL_FROM,
}: Settings): SendMail | null {
  if (!SMTP_URL) return null;
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
  return async ({to, subject, text, id}) => {
    const {createTransport} = await import('nodemailer');
    await createTransport({
      url: SMTP_URL,
      connectionTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    }).sendMail({
      from: MAIL_FROM ?? {
        name: 'Coffee Shop Owner',
        address: `no-reply@${host}`,
      },
      to: {name: '', address: to},
      subject,
      text,
      messageId: id && `<${id}@${host}>`,
      headers: {'auto-submitted': 'auto-generated'},
    });
  };
}
