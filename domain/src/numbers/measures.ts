export const UNITS = ['g', 'ml', 'pcs'] as const;
export type Unit = (typeof UNITS)[number];

export const MEASURE_SYSTEMS = ['metric', 'us'] as const;
export type MeasureSystem = (typeof MEASURE_SYSTEMS)[number];

/** Something to count or buy in: a unit or a pack, and its size in g, ml or pcs. */
export interface Measure {
  name: string;
  qty: number;
}

/** As much of a stock item as says how it is measured. */
export interface Measured {
  unit: Unit;
  packs: readonly Measure[];
}

// To the thousandth that the books keep, so that three deliveries of 1 lb make exactly 3 lb.
const POUND = 453.592;
const GALLON = 3785.412;

export const MEASURES = {
  g: {name: 'g', qty: 1},
  kg: {name: 'kg', qty: 1000},
  oz: {name: 'oz', qty: POUND / 16},
  lb: {name: 'lb', qty: POUND},
  ml: {name: 'ml', qty: 1},
  L: {name: 'L', qty: 1000},
  flOz: {name: 'fl oz', qty: GALLON / 128},
  pt: {name: 'pt', qty: GALLON / 8},
  qt: {name: 'qt', qty: GALLON / 4},
  gal: {name: 'gal', qty: GALLON},
  pcs: {name: 'pcs', qty: 1},
  pc: {name: 'pc', qty: 1},
} satisfies Record<string, Measure>;

const {g, kg, oz, lb, ml, L, flOz, pt, qt, gal, pcs, pc} = MEASURES;

interface Scale {
  bulk: Measure;
  small: Measure;
  offered: Measure[];
}

const PIECES: Scale = {bulk: pc, small: pcs, offered: [pcs]};

/** A US shop still doses espresso in grams and buys syrup by the litre. */
const SCALES: Record<MeasureSystem, Record<Unit, Scale>> = {
  metric: {
    g: {bulk: kg, small: g, offered: [kg, g]},
    ml: {bulk: L, small: ml, offered: [L, ml]},
    pcs: PIECES,
  },
  us: {
    g: {bulk: lb, small: oz, offered: [lb, oz, kg, g]},
    ml: {bulk: gal, small: flOz, offered: [gal, qt, pt, flOz, L, ml]},
    pcs: PIECES,
  },
};

/** The measure that prices are quoted in: kg or lb, L or gal, or a piece. */
export const bulkMeasure = (
  unit: Unit,
  system: MeasureSystem = 'metric',
): Measure => SCALES[system][unit].bulk;

/** The measure of a portion: g or oz, ml or fl oz, or pieces. */
export const smallMeasure = (
  unit: Unit,
  system: MeasureSystem = 'metric',
): Measure => SCALES[system][unit].small;

/** A bare unit stands for an item without packs. */
export const asMeasured = (of: Unit | Measured): Measured =>
  typeof of === 'string' ? {unit: of, packs: []} : of;

/** An item's packs, then the shop's measures from large to small. */
export function measuresOf(
  of: Unit | Measured,
  system: MeasureSystem = 'metric',
): Measure[] {
  const {unit, packs} = asMeasured(of);
  return [...packs, ...SCALES[system][unit].offered];
}
