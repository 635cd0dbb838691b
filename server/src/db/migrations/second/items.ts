import {addColumns} from '../table';
import type {Migration} from '../table';

export const upgradeItems: Migration = (db, engine) =>
  addColumns(db, engine, 'stockItems', {
    shelfLifeDays: 'int?',
    batchRecipe: 'text?',
  });
