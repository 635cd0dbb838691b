import type {Count, LedgerEntry, Unit} from '@coffee/domain';
import type {ReturnRow} from './returns';

export interface StockItemRow {
  shop: number;
  id: string;
  name: string;
  sortKey: string;
  unit: Unit;
  minLevel: number;
  minMeasure: string | null;
  packs: string;
  shelfLifeDays: number | null;
  /** A `BatchRecipe`. */
  batchRecipe: string | null;
  archived: number;
  version: number;
  /** This column and those after it belong to the ledger. */
  balance: number;
  avgCost: string;
  lastMovedAt: number | null;
  lastCountedAt: number | null;
  /** A `StoredOpening`. */
  opening: string | null;
  /** How many delivery lines and counts stand in its ledger. */
  stockings: number;
}

/** A `LedgerEntry`. One of type `sale` is a run of write-offs. */
export interface MoveRow {
  shop: number;
  at: number;
  seq: number;
  part: number;
  itemId: string;
  date: string;
  type: LedgerEntry['type'];
  reason: string | null;
  refId: string;
  note: string | null;
  qty: number;
  unitCost: string | null;
  counted: number | null;
  /** A run's packed `Shares`. */
  shares: string | null;
  /** Where it ends: a run at its last write-off, and any other entry where it starts. */
  lastAt: number;
  lastSeq: number;
  state: LedgerEntry['state'];
  value: string;
  balance: number;
  avgCost: string;
}

/** What one order took of one item. Its value and balance follow from its run, so a late entry leaves it alone. */
export interface WriteOffRow extends Pick<
  MoveRow,
  'shop' | 'at' | 'seq' | 'date' | 'refId' | 'qty' | 'shares'
> {
  /** The item's code. */
  item: number;
}

/** An item's running totals, from its first movement to the end of a day on which it moved. */
export interface StockDayRow {
  shop: number;
  itemId: string;
  day: string;
  balance: number;
  value: string;
  receivedQty: number;
  received: string;
  usedQty: number;
  used: string;
  wastedQty: number;
  wasted: string;
  varianceQty: number;
  variance: string;
  restated: string;
  uncostedQty: number;
}

export interface DeliveryRow {
  shop: number;
  id: string;
  supplier: string;
  supplierKey: string;
  date: string;
  receivedAt: number;
  otherCharges: number;
  tax: number;
  invoiceNumber: string | null;
  invoiceKey: string | null;
  dueDate: string | null;
  paidDate: string | null;
  purchaseOrderId: string | null;
  total: number;
  photoUrl: string | null;
  createdAt: number;
  seq: number;
  version: number;
  lines: string;
}

/** A delivery line, kept again for look-up by item. */
export interface PurchaseRow {
  shop: number;
  date: string;
  seq: number;
  line: number;
  itemId: string;
  deliveryId: string;
  supplier: string;
  qty: number;
  unitCost: string;
  total: number;
  pack: string | null;
}

export interface CountRow {
  shop: number;
  id: string;
  status: Count['status'];
  startedAt: number;
  finishedAt: number | null;
  seq: number;
  itemCount: number;
  countedCount: number;
  variance: number;
  corrected: number;
  version: number;
  /** A draft's `DraftLine[]`, or a finished count's `CountLine[]`. */
  lines: string;
}

export interface BatchRow {
  shop: number;
  id: string;
  itemId: string;
  qty: number;
  lines: string;
  at: number;
  seq: number;
  date: string;
  value: string;
}

export interface StockTables {
  batches: BatchRow;
  stockItems: StockItemRow;
  moves: MoveRow;
  writeOffs: WriteOffRow;
  stockDays: StockDayRow;
  deliveries: DeliveryRow;
  purchases: PurchaseRow;
  returns: ReturnRow;
  counts: CountRow;
}
