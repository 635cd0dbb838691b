const BY_SYSCALL: Record<string, string> = {
  listen: 'Cannot listen there. Check HOST and PORT.',
  getaddrinfo: 'A host name is unknown. Check HOST and DATABASE_URL.',
  mkdir: 'Cannot make a folder. Check DATA_DIR, or the path given.',
};

const BY_CODE: Record<string, string> = {
  EADDRINUSE: 'The port is in use. Stop the other program, or set PORT.',
  ENOSPC: 'The disk is full.',
  SQLITE_FULL: 'The disk is full.',
  SQLITE_CANTOPEN:
    'Cannot open the database. Check DATA_DIR and its permissions.',
  SQLITE_READONLY:
    'Cannot write to the database. Check the permissions of DATA_DIR.',
  SQLITE_NOTADB: 'The database in DATA_DIR is damaged. Restore a backup.',
  SQLITE_CORRUPT: 'The database in DATA_DIR is damaged. Restore a backup.',
};

/** One line for the operator, naming the setting at fault where there is one. */
export function explainError({
  code = '',
  syscall = '',
  message,
}: NodeJS.ErrnoException): string {
  const advice = BY_CODE[code] ?? BY_SYSCALL[syscall];
  return advice ? `${advice} (${message})` : message;
}
