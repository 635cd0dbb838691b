/** Rises when stored edits, drafts or reads change shape; upgrade.ts must then carry the old ones over. */
export const STORAGE_FORMAT = 2;

export type Shelf =
  'edits' | 'reads' | 'drafts' | 'notes' | 'waitingPhotos' | 'seenPhotos';

/** A value to keep; `undefined` removes the key. */
export type Entry = [key: string, value: unknown];

/** JSON values by owner, shelf and key. A write is whole and on disk when it resolves. */
export interface Storage {
  get: <T>(owner: string, shelf: Shelf, key: string) => Promise<T | undefined>;
  /** Most recently written first. */
  keys: (owner: string, shelf: Shelf) => Promise<string[]>;
  all: <T>(owner: string, shelf: Shelf) => Promise<[string, T][]>;
  write: (owner: string, shelf: Shelf, entries: Entry[]) => Promise<void>;
  /** Drops the oldest values until the rest fit, sparing the keys given. */
  trim: (
    owner: string,
    shelf: Shelf,
    mostCharacters: number,
    spared?: readonly string[],
  ) => Promise<void>;
  wipe: (owner: string) => Promise<void>;
}

export class NewerFormatError extends Error {
  constructor() {
    super(
      'The data on this device was saved by a newer version of the app. Update the app to open it; nothing has been changed.',
    );
  }
}

/** Of values listed newest first, the keys of those past the limit. */
export function keysPastLimit(
  sizes: readonly {key: string; size: number}[],
  most: number,
  spared: readonly string[] = [],
): string[] {
  let total = 0;
  return sizes
    .filter(({key, size}) => !spared.includes(key) && (total += size) > most)
    .map(({key}) => key);
}
