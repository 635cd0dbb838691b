import {text} from 'node:stream/consumers';
import prompt from '@inquirer/password';
import {openDatabase, requireDatabase} from '../db/open';
import {
  addOwner,
  checkNewCredentials,
  findOwner,
  hashPassword,
} from '../features/auth/owners';
import {replacePassword} from '../features/auth/passwords';
import type {Settings} from '../settings';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY)
    return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await prompt({message: 'Password', mask: true});
  if (password !== (await prompt({message: 'Password again', mask: true}))) {
    throw new Error('The two passwords differ. Nothing was changed.');
  }
  return password;
}

export async function addOwnerCommand(
  settings: Settings,
  email: string,
): Promise<void> {
  const password = await readPassword();
  const database = await openDatabase(settings);
  try {
    const owner = await addOwner(
      {database, clock: Date.now},
      {email, password},
    );
    console.log(`Added ${owner.email}.`);
  } finally {
    await database.close();
  }
}

export async function setPasswordCommand(
  settings: Settings,
  given: string,
): Promise<void> {
  requireDatabase(settings);
  const {email, password} = checkNewCredentials({
    email: given,
    password: await readPassword(),
  });
  const passwordHash = await hashPassword(password);
  const database = await openDatabase(settings);
  await database
    .write(async db => {
      const owner = await findOwner(db, 'email', email);
      if (!owner) throw new Error(`No owner has the address ${email}.`);
      await replacePassword(db, owner.id, passwordHash);
    })
    .finally(database.close);
  console.log(`Set a new password for ${email}.`);
}
