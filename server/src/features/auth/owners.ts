import {randomUUID} from 'node:crypto';
import {credentials, fieldErrors, newPassword} from '@coffee/domain';
import {hash, verify} from '@node-rs/argon2';
import type {Db} from '../../db/database';
import type {OwnerRow} from '../../db/tables';
import {invalid, invalidFields} from '../../errors';
import type {Services} from '../../services';

export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize('NFKC'));

/** Takes as long without an owner as with one, so that timing tells nothing. */
export async function hasPassword(
  owner: OwnerRow | undefined,
  password: string,
): Promise<boolean> {
  if (owner) return verify(owner.passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export const findOwner = (
  db: Db,
  by: 'id' | 'email',
  value: string,
): Promise<OwnerRow | undefined> =>
  db.selectFrom('owners').selectAll().where(by, '=', value).executeTakeFirst();

interface Credentials {
  email: string;
  password: string;
}

export function checkNewCredentials(given: Credentials): Credentials {
  const checked = credentials.extend({password: newPassword}).safeParse(given);
  if (!checked.success) throw invalidFields(fieldErrors(checked.error));
  return checked.data;
}

export async function addOwner(
  {database, clock}: Pick<Services, 'database' | 'clock'>,
  given: Credentials,
): Promise<OwnerRow> {
  const {email, password} = checkNewCredentials(given);
  const owner = await database.db
    .insertInto('owners')
    .values({
      id: randomUUID(),
      email,
      name: email.slice(0, email.indexOf('@')),
      passwordHash: await hashPassword(password),
      createdAt: clock(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!owner)
    throw invalid('email', 'An owner with this address exists already');
  return owner;
}
