import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** expo-sqlite's native module, on better-sqlite3 and real files. */
class NativeDatabase {
  db;
  constructor(file) {
    this.db = new globalThis.outside.Database(file);
    opened.push(this.db);
  }
  async initAsync() {}
  async closeAsync() {
    this.db.close();
  }
  async execAsync(source) {
    this.db.exec(source);
  }
  async prepareAsync(statement, source) {
    statement.prepared = this.db.prepare(source);
  }
}

class NativeStatement {
  prepared;
  rows = [];
  async runAsync(_database, params) {
    const values = Object.values(params);
    if (!this.prepared.reader) {
      const {changes, lastInsertRowid} = this.prepared.run(...values);
      return {changes, lastInsertRowId: lastInsertRowid, firstRowValues: []};
    }
    this.rows = this.prepared.raw().all(...values);
    const firstRowValues = this.rows.shift() ?? [];
    return {changes: 0, lastInsertRowId: 0, firstRowValues};
  }
  async stepAsync() {
    return this.rows.shift() ?? null;
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(c => c.name) : [];
  }
  async finalizeAsync() {}
}

export const opened = [];
export const databaseFolder = mkdtempSync(path.join(tmpdir(), 'coffee-phone-'));

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: databaseFolder,
  ensureDatabasePathExistsAsync: async () => {},
};
