import type {Db, Engine} from '../../database';
import {createTables} from '../table';
import {accountTables} from './accounts';
import {salesTables} from './sales';
import {stockTables} from './stock';

export const initialFormat = (db: Db, engine: Engine): Promise<void> =>
  createTables(db, engine, {
    ...accountTables,
    ...stockTables,
    ...salesTables,
  });
