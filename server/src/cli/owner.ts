import {text} from 'node:stream/consumers';
import prompt from '@inquirer/password';
import {openDatabase} from '../db/open';
import {addOwner} from '../features/auth/owners';
import type {Settings} from '../settings';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY)
    return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await prompt({message: 'Password', mask: true});
  if (password !== (await prompt({message: 'Password again', mask: true}))) {
    throw new Error('The two passwords differ. No owner was added.');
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
