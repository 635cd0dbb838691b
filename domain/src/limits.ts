/** Input past one of these is refused. Each is well above what a shop brings. */
export const LIMITS = {
  nameLength: 60,
  textLength: 300,
  commentLength: 2000,
  serviceIdLength: 200,
  /** Menu prices and unit costs, in major units. */
  priceMajor: 1_000_000,
  /** Expenses and totals, in minor units. */
  amount: 1e12,
  /** One quantity, in g, ml or pcs. */
  quantity: 1e9,
  /** A balance either side of zero, in g, ml or pcs. */
  balance: 1e12,
  deliveryLines: 500,
  countLines: 10_000,
  orderLines: 200,
  portions: 10_000,
  recipeLines: 50,
  sizes: 12,
  packs: 12,
  /** In one request from the service, and in one look-up by id. */
  recordsAtOnce: 500,
  page: 500,
  periodDays: 3660,
  photoBytes: 5 * 1024 * 1024,
  photoWidth: 1280,
  passwordMin: 8,
  passwordMax: 200,
} as const;
