import type {OrderStatus, PaymentMethod, TransactionType} from '@coffee/domain';

export interface CategoryRow {
  shop: number;
  id: string;
  name: string;
  position: number;
  version: number;
}

export interface ProductRow {
  shop: number;
  id: string;
  categoryId: string;
  name: string;
  sortKey: string;
  description: string;
  price: number;
  sizes: string;
  recipe: string;
  photoUrl: string | null;
  available: number;
  version: number;
}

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
  paymentMethod: PaymentMethod;
  shiftId: string | null;
  staffId: string | null;
  /** The shift and barista that the service named, or else those on at `at`. */
  servedIn: string | null;
  servedBy: string | null;
  /** The shift that was open at `refundedAt`. */
  refundedIn: string | null;
  total: number;
  version: number;
  lines: string;
}

export interface TransactionRow {
  shop: number;
  id: string;
  type: TransactionType;
  amount: number;
  category: string | null;
  date: string;
  note: string | null;
  photoUrl: string | null;
  orderId: string | null;
  deliveryId: string | null;
  createdAt: number;
  seq: number;
  version: number;
}

/** The sums of one day's transactions. */
export interface MoneyDayRow {
  shop: number;
  day: string;
  sales: number;
  refunds: number;
  expenses: number;
  orderCount: number;
}

/** What one product sold on one day without a recipe. */
export interface UnrecipedDayRow {
  shop: number;
  day: string;
  productId: string;
  name: string;
  qty: number;
  sales: number;
}

export interface SalesTables {
  categories: CategoryRow;
  products: ProductRow;
  orders: OrderRow;
  transactions: TransactionRow;
  moneyDays: MoneyDayRow;
  unrecipedDays: UnrecipedDayRow;
}
