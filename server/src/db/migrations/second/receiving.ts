import {addColumns, createIndexes, createTables} from '../table';
import type {Migration} from '../table';

export const upgradeReceiving: Migration = async (db, engine) => {
  await addColumns(db, engine, 'deliveries', {
    tax: 'int',
    invoiceNumber: 'text?',
    invoiceKey: 'text?',
    dueDate: 'text?',
    paidDate: 'text?',
    purchaseOrderId: 'text?',
  });
  await createIndexes(db, 'deliveries', {
    invoice: {
      on: ['shop', 'invoiceKey', 'supplierKey', 'date', 'seq'],
      where: '"invoiceKey" is not null',
    },
    unpaid: {
      on: ['shop', 'paidDate', 'date', 'seq'],
      where: '"dueDate" is not null',
    },
  });
  await createTables(db, engine, {
    returns: {
      columns: {
        shop: 'shop',
        id: 'text',
        deliveryId: 'text',
        date: 'text',
        at: 'int',
        reason: 'text',
        tax: 'int',
        total: 'int',
        note: 'text?',
        createdAt: 'int',
        seq: 'int',
        lines: 'text',
      },
      key: ['shop', 'id'],
      indexes: {
        date: {on: ['shop', 'date', 'seq']},
        delivery: {on: ['shop', 'deliveryId']},
      },
    },
  });
};
