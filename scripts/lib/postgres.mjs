import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if it is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).sort((a, b) => b - a)
    : [];
  return [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map(version => path.join(DEBIAN, version, 'bin')),
  ].find(folder =>
    ['initdb', 'postgres', 'pg_dump'].every(name =>
      existsSync(path.join(folder, name)),
    ),
  );
}
