import type {TableSpec} from '../table';

const NEWEST = ['day', 'createdAt', 'id'];

export const teamTables: Record<string, TableSpec> = {
  staff: {
    columns: {
      shop: 'shop',
      id: 'text',
      displayName: 'text',
      sortKey: 'text',
      active: 'int',
      createdAt: 'int',
      version: 'int',
    },
    key: ['shop', 'id'],
  },
  shifts: {
    columns: {
      shop: 'shop',
      id: 'text',
      staffId: 'text',
      day: 'text',
      openedAt: 'int',
      closedAt: 'int?',
      endedAt: 'int?',
      cashOpen: 'int',
      cashClose: 'int?',
      version: 'int',
    },
    key: ['shop', 'id'],
    indexes: {
      opening: {on: ['shop', 'openedAt']},
      day: {on: ['shop', 'day', 'openedAt', 'id']},
    },
  },
  shiftTotals: {
    columns: {
      shop: 'shop',
      id: 'text',
      orderCount: 'int',
      revenue: 'int',
      cashTaken: 'int',
      cashRefunds: 'int',
      ratingCount: 'int',
      ratingSum: 'int',
    },
    key: ['shop', 'id'],
    clustered: true,
  },
  feedback: {
    columns: {
      shop: 'shop',
      id: 'text',
      orderId: 'text',
      rating: 'int',
      comment: 'text?',
      firstName: 'text?',
      staffId: 'text?',
      day: 'text',
      createdAt: 'int',
      reviewed: 'int',
      note: 'text?',
      version: 'int',
      servedBy: 'text?',
      servedIn: 'text?',
      dayPart: 'text?',
      products: 'text',
    },
    key: ['shop', 'id'],
    indexes: {
      // Holds every filter, so that a rare match is found without reading rows.
      newest: {
        on: ['shop', ...NEWEST, 'rating', 'reviewed', 'servedBy', 'products'],
      },
      order: {on: ['shop', 'orderId']},
      shift: {on: ['shop', 'servedIn', ...NEWEST]},
      unreviewed: {
        on: ['shop', ...NEWEST, 'rating', 'reviewed'],
        where: 'rating <= 3 and reviewed = 0',
      },
    },
  },
  staffDays: {
    columns: {
      shop: 'shop',
      day: 'text',
      staffId: 'text',
      orderCount: 'int',
      revenue: 'int',
    },
    key: ['shop', 'day', 'staffId'],
    clustered: true,
  },
  ratingTotals: {
    columns: {
      shop: 'shop',
      facet: 'text',
      scale: 'text',
      day: 'text',
      subject: 'text',
      staffId: 'text',
      stars1: 'int',
      stars2: 'int',
      stars3: 'int',
      stars4: 'int',
      stars5: 'int',
    },
    key: ['shop', 'facet', 'scale', 'day', 'subject', 'staffId'],
    clustered: true,
  },
  ratedProducts: {
    columns: {shop: 'shop', id: 'text', name: 'text'},
    key: ['shop', 'id'],
    clustered: true,
  },
};
