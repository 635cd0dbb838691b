import {toNano} from '../numbers/fixed';
import type {Nano} from '../numbers/fixed';

/** A few whole figures for each key. */
export type Tally<Key = number> = Map<Key, number[]>;

export function addFigures<Key>(
  tally: Tally<Key>,
  key: Key,
  figures: readonly number[],
  sign = 1,
): void {
  let sums = tally.get(key);
  if (!sums) tally.set(key, (sums = []));
  for (let i = 0; i < figures.length; i++)
    sums[i] = (sums[i] ?? 0) + sign * (figures[i] as number);
}

const NUMBER_BYTES = 8;

/** A stored tally: rows of a key and `width` figures, each a little-endian double. */
export class PackedTally {
  private readonly view: DataView;
  private readonly rowBytes: number;

  constructor(
    private readonly width: number,
    readonly bytes: Uint8Array = new Uint8Array(),
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.rowBytes = (1 + width) * NUMBER_BYTES;
  }

  private get(row: number, column: number): number {
    return this.view.getFloat64(row + column * NUMBER_BYTES, true);
  }

  private add(row: number, column: number, value: number): void {
    const sum = this.get(row, column) + value;
    this.view.setFloat64(row + column * NUMBER_BYTES, sum, true);
  }

  addTo(tally: Tally, sign = 1): void {
    const figures = Array<number>(this.width);
    for (let row = 0; row < this.bytes.length; row += this.rowBytes) {
      for (let i = 0; i < this.width; i++) figures[i] = this.get(row, 1 + i);
      addFigures(tally, this.get(row, 0), figures, sign);
    }
  }

  /** Its rows keep their places, so that a small change rewrites few of the database's pages. */
  plus(changes: Tally): PackedTally {
    const rows = new Map<number, number>();
    let end = this.bytes.length;
    for (let row = 0; row < end; row += this.rowBytes) {
      const key = this.get(row, 0);
      if (changes.has(key)) rows.set(key, row);
    }
    const length = end + (changes.size - rows.size) * this.rowBytes;
    const sum = new PackedTally(this.width, new Uint8Array(length));
    sum.bytes.set(this.bytes);
    for (const [key, figures] of changes) {
      const row = rows.get(key) ?? end;
      if (row === end) {
        sum.add(row, 0, key);
        end += this.rowBytes;
      }
      figures.forEach((figure, i) => sum.add(row, 1 + i, figure));
    }
    return sum;
  }
}

const ONE = toNano(1);

/** A value as minor units and billionths, since one number would not hold its sums exactly. */
export const valueAsFigures = (value: Nano): number[] => [
  Number(value / ONE),
  Number(value % ONE),
];

export const valueOfFigures = ([whole = 0, rest = 0]: number[] = []): Nano =>
  BigInt(whole) * ONE + BigInt(rest);
