#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import {Command} from 'commander';
import {description, version} from '../../../package.json';
import {readSettings} from '../settings';
import type {Settings} from '../settings';
import {explainError} from './explain';

const webRoot = fileURLToPath(new URL('web', import.meta.url));
const settings = (): Settings => readSettings(process.env);

const program = new Command('coffee-shop-owner')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText(
    'after',
    `
Settings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL, PUBLIC_URL,
SMTP_URL and others. See docs/deployment.md.`,
  );

program
  .command('serve')
  .description('run the server and the web app')
  .action(async () => (await import('./serve')).serve(settings(), webRoot));

program
  .command('owner')
  .description('manage owners')
  .command('add <email>')
  .description(
    'add an owner; asks for the password, or reads it from standard input',
  )
  .action(async (email: string) =>
    (await import('./owner')).addOwnerCommand(settings(), email),
  );

// The database and its backups are for this user alone.
process.umask(0o077);
// A full disk or a closed pipe under the log must not stop the server.
process.stdout.on('error', () => {});

program.parseAsync().catch((error: Error) => {
  console.error(explainError(error));
  process.exit(1);
});
