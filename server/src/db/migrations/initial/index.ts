import type {Db, Engine} from '../../database';
import {createTables} from '../table';
import {accountTables} from './accounts';
import {salesTables} from './sales';
import {stockTables} from './stock';
import {teamTables} from './team';

export const initialFormat = (db: Db, engine: Engine): Promise<void> =>
  createTables(db, engine, {
    ...accountTables,
    ...stockTables,
    ...salesTables,
    ...teamTables,
  });
