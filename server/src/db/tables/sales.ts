import type {
  DayMoney,
  FeedMatch,
  FeedName,
  OrderStatus,
  SeriesState,
  TransactionType,
} from '@coffee/domain';

export interface OrderRow {
  shop: number;
  id: string;
  status: OrderStatus;
  /** The shop-local day of `at`. */
  day: string;
  /** Its completion, or else its placing. */
  at: number;
  placedAt: number;
  completedAt: number | null;
  refundedAt: number | null;
  /** Empty until the service names one. */
  paymentMethod: string;
  shiftId: string | null;
  staffId: string | null;
  /** The shift and barista that the service named, or else those on at `at`. */
  servedIn: string | null;
  servedBy: string | null;
  /** JSON: for each booked refund, the id of its shift or null. */
  refundedIn: string | null;
  total: number;
  tax: number | null;
  tip: number | null;
  /** JSON: the refunds that the service has listed. */
  refunds: string | null;
  origins: string;
  /** Where its sale stands in the shop's order of entry. 0 until it is booked. */
  bookedSeq: number;
  version: number;
  lines: string;
}

export interface TransactionRow {
  shop: number;
  id: string;
  type: TransactionType;
  amount: number;
  tax: number | null;
  tip: number | null;
  category: string | null;
  date: string;
  note: string | null;
  photoUrl: string | null;
  orderId: string | null;
  deliveryId: string | null;
  /** The shift from whose till it was paid. */
  shiftId: string | null;
  seriesId: string | null;
  createdAt: number;
  seq: number;
  version: number;
}

/** The sums of one day's transactions. */
export interface MoneyDayRow extends DayMoney {
  shop: number;
  day: string;
}

/** One day's expenses of one category, less supplier credits. */
export interface SpendingDayRow {
  shop: number;
  day: string;
  fromSupplier: number;
  /** Empty for none. */
  category: string;
  amount: number;
  tax: number;
}

/** A repeating expense. */
export interface SeriesRow extends SeriesState {
  shop: number;
  version: number;
}

export interface ShiftRow {
  shop: number;
  id: string;
  sentStaffId: string;
  /** The barista that `sentStaffId` is matched to, or else that id itself. */
  staffId: string;
  day: string;
  openedAt: number;
  /** The close that the service reported. */
  closedAt: number | null;
  /** That close or, until it arrives, the next opening. Null while it is open. */
  endedAt: number | null;
  cashOpen: number;
  cashClose: number | null;
  cashDropped: number | null;
  checked: number;
  origins: string;
  version: number;
}

export interface ShiftTotalRow {
  shop: number;
  id: string;
  orderCount: number;
  revenue: number;
  refunds: number;
  tips: number;
  cashTaken: number;
  cashRefunds: number;
  cashPaidOut: number;
  ratingCount: number;
  ratingSum: number;
}

/** The completed orders of one barista on one day. `staffId` is empty for those of none. */
export interface StaffDayRow {
  shop: number;
  day: string;
  staffId: string;
  orderCount: number;
  revenue: number;
}

/** When a record of one kind was last accepted. */
export interface FeedArrivalRow {
  shop: number;
  feed: FeedName;
  at: number;
}

/** The rejections, or the warnings, that have one cause. */
export interface FeedNoticeRow {
  shop: number;
  /** A digest of the cause. */
  id: string;
  feed: FeedName;
  rejected: number;
  code: string;
  message: string;
  subject: string;
  productId: string | null;
  name: string | null;
  count: number;
  recordIds: string;
  firstAt: number;
  lastAt: number;
  dismissed: number;
}

export interface FeedMatchRow extends FeedMatch {
  shop: number;
  createdAt: number;
}

export interface SalesTables {
  feedArrivals: FeedArrivalRow;
  feedNotices: FeedNoticeRow;
  feedMatches: FeedMatchRow;
  orders: OrderRow;
  transactions: TransactionRow;
  moneyDays: MoneyDayRow;
  spendingDays: SpendingDayRow;
  expenseSeries: SeriesRow;
  shifts: ShiftRow;
  shiftTotals: ShiftTotalRow;
  staffDays: StaffDayRow;
}
