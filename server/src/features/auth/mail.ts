import type {SendMagicLink} from '../../services';
import type {Settings} from '../../settings';
import {LINK_MINUTES} from './magicLinks';

export function smtpSender({
  SMTP_URL,
  PUBLIC_URL,
  MAIL_FROM,
}: Settings): SendMagicLink | null {
  if (!SMTP_URL) return null;
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
  return async (email, link) => {
    const {createTransport} = await import('nodemailer');
    await createTransport(SMTP_URL).sendMail({
      from: MAIL_FROM ?? {
        name: 'Coffee Shop Owner',
        address: `no-reply@${host}`,
      },
      to: {name: '', address: email},
      subject: 'Your sign-in link',
      text: [
        'Open this link to sign in to Coffee Shop Owner, in the app or in your browser:',
        link,
        `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      ].join('\n\n'),
    });
  };
}
