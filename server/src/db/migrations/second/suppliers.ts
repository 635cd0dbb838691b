import {createIndexes, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const TABLES: Record<string, TableSpec> = {
  suppliers: {
    columns: {
      shop: 'shop',
      id: 'text',
      name: 'text',
      sortKey: 'text',
      contact: 'text',
      deliveryDays: 'text',
      formerNames: 'text',
      version: 'int',
    },
    key: ['shop', 'id'],
  },
  purchaseOrders: {
    columns: {
      shop: 'shop',
      id: 'text',
      supplier: 'text',
      supplierKey: 'text',
      date: 'text',
      lines: 'text',
      deliveryId: 'text?',
      version: 'int',
    },
    key: ['shop', 'id'],
    indexes: {delivery: {on: ['shop', 'deliveryId', 'date', 'id']}},
  },
};

export const upgradeSuppliers: Migration = async (db, engine) => {
  await createTables(db, engine, TABLES);
  await createIndexes(db, 'moves', {
    ingredients: {on: ['shop', 'date'], where: "type = 'ingredient'"},
  });
};
