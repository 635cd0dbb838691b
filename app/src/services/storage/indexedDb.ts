import {keysPastLimit, NewerFormatError, STORAGE_FORMAT} from './storage';
import type {Storage} from './storage';
import {fromFormat1} from './upgrade';

const STORE = 'entries';

interface Row {
  key: string;
  at: number;
  json: string;
}

const resultOf = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = (): void => resolve(request.result);
    request.onerror = (): void => reject(request.error);
  });

/** Every key that starts with these parts: an array sorts after any string. */
const under = (...parts: string[]): IDBKeyRange =>
  IDBKeyRange.bound(parts, [...parts, []]);

function upgrade(store: IDBObjectStore): void {
  const walk = store.openCursor();
  walk.onsuccess = (): void => {
    const cursor = walk.result;
    if (!cursor) return;
    const [, shelf = ''] = cursor.key as string[];
    const row = cursor.value as Row;
    const json = fromFormat1(shelf, row.key, row.json);
    if (json === undefined) cursor.delete();
    else if (json !== row.json) cursor.update({...row, json});
    cursor.continue();
  };
}

/** An upgrade waits for any tab that still runs the older app, and says so through `onOpenElsewhere`. */
export async function openIndexedDb(
  onOpenElsewhere: () => void,
): Promise<Storage> {
  const opening = indexedDB.open('coffee-shop-owner', STORAGE_FORMAT);
  opening.onblocked = onOpenElsewhere;
  opening.onupgradeneeded = ({oldVersion}): void => {
    if (oldVersion === 0) opening.result.createObjectStore(STORE);
    else if (opening.transaction)
      upgrade(opening.transaction.objectStore(STORE));
  };
  const db = await resultOf(opening).catch((error: DOMException) => {
    throw error.name === 'VersionError' ? new NewerFormatError() : error;
  });

  const reading = (): IDBObjectStore =>
    db.transaction(STORE).objectStore(STORE);
  const writing = (work: (store: IDBObjectStore) => void): Promise<void> =>
    new Promise((resolve, reject) => {
      const change = db.transaction(STORE, 'readwrite', {durability: 'strict'});
      change.oncomplete = (): void => resolve();
      change.onabort = (): void => reject(change.error);
      work(change.objectStore(STORE));
    });
  const rows = async (owner: string, shelf: string): Promise<Row[]> =>
    (await resultOf<Row[]>(reading().getAll(under(owner, shelf)))).sort(
      (a, b) => b.at - a.at,
    );

  return {
    async get(owner, shelf, key) {
      const row = await resultOf<Row | undefined>(
        reading().get([owner, shelf, key]),
      );
      return row && JSON.parse(row.json);
    },
    keys: async (owner, shelf) => (await rows(owner, shelf)).map(r => r.key),
    all: async (owner, shelf) =>
      (await rows(owner, shelf)).map(row => [row.key, JSON.parse(row.json)]),
    write: (owner, shelf, entries) =>
      writing(store => {
        for (const [key, value] of entries) {
          const row = {key, at: Date.now(), json: JSON.stringify(value)};
          if (value === undefined) store.delete([owner, shelf, key]);
          else store.put(row, [owner, shelf, key]);
        }
      }),
    async trim(owner, shelf, most, spared) {
      const sizes = (await rows(owner, shelf)).map(({key, json}) => ({
        key,
        size: json.length,
      }));
      await writing(store =>
        keysPastLimit(sizes, most, spared).forEach(key =>
          store.delete([owner, shelf, key]),
        ),
      );
    },
    wipe: owner => writing(store => store.delete(under(owner))),
  };
}
