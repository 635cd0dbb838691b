import {execFileSync} from 'node:child_process';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findPostgres} from '../../../scripts/lib/postgres.mjs';

/** PostgreSQL does not run as root. */
const NOBODY = {uid: 65534, gid: 65534};

/** A private cluster for one test run, reached by a socket in its own folder and by no port. */
export default function startCluster() {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(path.join(tmpdir(), 'coffee-pg-'));
  const user = process.getuid() === 0 ? NOBODY : {};
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  run('pg_ctl', '-l', 'log', '-o', `-k ${folder} -h '' -F -N 300`, 'start');
  process.env.TEST_POSTGRES_SOCKET = folder;
  return () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, {recursive: true, force: true});
  };
}
