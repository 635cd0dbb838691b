import {openIndexedDb} from './indexedDb';
import {openSqlite} from './sqlite';
import type {Storage} from './storage';

/** After a reload, the old page lets go within this time. */
const HAND_OVER = 1500;

let locked: Promise<unknown> | undefined;

/** Only one tab can hold the database. A second one is told so, and opens when the first closes. */
export async function openStorage(
  onOpenElsewhere: () => void,
): Promise<Storage> {
  // Over plain HTTP a browser withholds the files that SQLite needs.
  if (!window.isSecureContext) return openIndexedDb(onOpenElsewhere);
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
  const timer = setTimeout(onOpenElsewhere, HAND_OVER);
  await (locked ??= new Promise(granted => {
    navigator.locks.request('database', lock => {
      granted(lock);
      return new Promise(() => {});
    });
  }));
  clearTimeout(timer);
  return openSqlite();
}
