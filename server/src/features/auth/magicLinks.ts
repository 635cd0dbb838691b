import {HOUR, MINUTE} from '@coffee/domain';
import type {Tokens} from '@coffee/domain';
import {rowCount} from '../../db/expressions';
import {Refusal} from '../../errors';
import type {SendMail} from '../../mail';
import type {SendMagicLink, Services} from '../../services';
import {startSession} from './sessions';
import {digest, randomToken} from './tokens';

const LINK_MINUTES = 15;
/** So that nobody can fill an owner's inbox. */
const MOST_LIVE_LINKS = 5;

export const linksBy =
  (sendMail: SendMail): SendMagicLink =>
  (to, link) =>
    sendMail({
      to,
      subject: 'Your sign-in link',
      text: [
        'Open this link to sign in to Coffee Shop Owner, in the app or in your browser:',
        link,
        `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      ].join('\n\n'),
    });

/** The token is in the fragment, which no server sees: opening the link spends nothing. */
export async function mailMagicLink(
  services: Services,
  send: SendMagicLink,
  email: string,
): Promise<void> {
  const token = randomToken();
  const now = services.clock();
  const stored = await services.database.write(async db => {
    // Touching the owner's row makes requests take turns at the count.
    const owner = await db
      .updateTable('owners')
      .set({email})
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!owner) return false;
    const {live} = await db
      .selectFrom('magicLinks')
      .select(rowCount.as('live'))
      .where('ownerId', '=', owner.id)
      .where('expiresAt', '>', now)
      .executeTakeFirstOrThrow();
    if (live >= MOST_LIVE_LINKS) return false;
    await db
      .insertInto('magicLinks')
      .values({
        hash: digest(token),
        ownerId: owner.id,
        expiresAt: now + LINK_MINUTES * MINUTE,
      })
      .execute();
    return true;
  });
  if (!stored) return;
  try {
    await send(email, `${services.publicUrl()}/#magic=${token}`);
  } catch (error) {
    // A link that nobody has must not count among the live ones.
    await services.database.db
      .deleteFrom('magicLinks')
      .where('hash', '=', digest(token))
      .execute();
    throw error;
  }
}

export async function redeemMagicLink(
  services: Services,
  token: string,
): Promise<Tokens> {
  const now = services.clock();
  const link = await services.database.db
    .deleteFrom('magicLinks')
    .where('hash', '=', digest(token))
    .where('expiresAt', '>', now)
    .returning('ownerId')
    .executeTakeFirst();
  if (!link) {
    throw new Refusal(
      'wrong_credentials',
      'This link has expired or was used. Ask for a new one.',
    );
  }
  return startSession(services, link.ownerId, now + HOUR);
}
