import {sql} from 'kysely';
import {addColumns} from '../table';
import type {Migration} from '../table';

export const upgradeMeasures: Migration = async (db, engine) => {
  await addColumns(db, engine, 'shops', {measures: 'text'});
  await sql`update shops set measures = 'metric'`.execute(db);
};
