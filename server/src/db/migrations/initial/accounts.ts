import type {TableSpec} from '../table';

export const accountTables: Record<string, TableSpec> = {
  owners: {
    columns: {
      id: 'text',
      email: 'text',
      name: 'text',
      passwordHash: 'text',
      createdAt: 'int',
    },
    key: ['id'],
    indexes: {email: {on: ['email'], unique: true}},
  },
  sessions: {
    columns: {
      id: 'text',
      ownerId: 'owner',
      generation: 'int',
      received: 'int',
      resetUntil: 'int',
      expiresAt: 'int',
    },
    key: ['id'],
    indexes: {owner: {on: ['ownerId']}},
  },
  magicLinks: {
    columns: {
      hash: 'text',
      ownerId: 'owner',
      expiresAt: 'int',
    },
    key: ['hash'],
    indexes: {owner: {on: ['ownerId']}},
  },
  signInAttempts: {
    columns: {key: 'text', count: 'int', expiresAt: 'int'},
    key: ['key'],
  },
  familiarPlaces: {
    columns: {key: 'text', ownerId: 'owner', expiresAt: 'int'},
    key: ['key'],
    indexes: {owner: {on: ['ownerId']}},
  },
  pushTokens: {
    columns: {
      token: 'text',
      ownerId: 'owner',
      sessionId: 'session',
      platform: 'text',
    },
    key: ['sessionId'],
    indexes: {owner: {on: ['ownerId']}},
  },
  photos: {
    columns: {
      id: 'text',
      ownerId: 'owner',
      createdAt: 'int',
      bytes: 'blob',
    },
    key: ['id'],
    indexes: {owner: {on: ['ownerId']}},
  },
  replies: {
    columns: {
      ownerId: 'owner',
      key: 'text',
      fingerprint: 'text',
      revision: 'int?',
      createdAt: 'int',
      body: 'text',
    },
    key: ['ownerId', 'key'],
    indexes: {age: {on: ['createdAt']}},
  },
  shops: {
    columns: {
      key: 'serial',
      id: 'text',
      ownerId: 'owner',
      name: 'text',
      address: 'text',
      currency: 'text',
      timeZone: 'text',
      lowStockAlerts: 'int',
      feedbackAlerts: 'int',
      createdAt: 'int',
      version: 'int',
      revision: 'int',
    },
    indexes: {
      id: {on: ['id'], unique: true},
      owner: {on: ['ownerId', 'createdAt']},
    },
  },
  serviceKeys: {
    columns: {
      shop: 'shop',
      id: 'text',
      hash: 'text',
      hint: 'text',
      createdAt: 'int',
      lastUsedAt: 'int?',
    },
    key: ['shop', 'id'],
    indexes: {hash: {on: ['hash'], unique: true}},
  },
  tombstones: {
    columns: {
      shop: 'shop',
      kind: 'text',
      id: 'text',
    },
    key: ['shop', 'kind', 'id'],
    clustered: true,
  },
  alerts: {
    columns: {
      shop: 'shop',
      id: 'text',
      seq: 'int',
      kind: 'text',
      title: 'text',
      body: 'text',
      refId: 'text?',
      createdAt: 'int',
      postAt: 'int?',
      attempts: 'int',
    },
    key: ['shop', 'id'],
    indexes: {
      order: {on: ['shop', 'seq']},
      due: {on: ['postAt'], where: '"postAt" is not null'},
    },
  },
};
