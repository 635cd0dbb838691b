import {randomUUID} from 'node:crypto';
import {credentials, fieldErrors, newPassword} from '@coffee/domain';
import {hash, verify} from '@node-rs/argon2';
import type {Db} from '../../db/database';
import type {OwnerRow} from '../../db/tables';
import {invalid, invalidFields} from '../../errors';
import type {Services} from '../../services';
import {digest} from './tokens';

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

/** Deletes the owner, and with that every shop, record and photo. */
export async function deleteOwner(db: Db, ownerId: string): Promise<void> {
  await db.deleteFrom('owners').where('id', '=', ownerId).execute();
  await db
    .insertInto('deletedOwners')
    .values({hash: digest(ownerId)})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Not the same as missing: an older backup lacks an owner too, and must not make devices wipe their edits. */
export async function wasDeleted(db: Db, ownerId: string): Promise<boolean> {
  const row = await db
    .selectFrom('deletedOwners')
    .select('hash')
    .where('hash', '=', digest(ownerId))
    .executeTakeFirst();
  return row !== undefined;
}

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
      alertsByMail: 1,
      mailAfter: 0,
      mailFailures: 0,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!owner)
    throw invalid('email', 'An owner with this address exists already');
  return owner;
}
