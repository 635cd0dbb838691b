import {openSqlite} from './sqlite';
import type {Storage} from './storage';

export function openStorage(_onOpenElsewhere: () => void): Promise<Storage> {
  return openSqlite();
}
