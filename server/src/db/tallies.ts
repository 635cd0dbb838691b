import {
  addFigures,
  LIMITS,
  PackedTally,
  spansAround,
  spansCovering,
} from '@coffee/domain';
import type {Period, Span, Tally} from '@coffee/domain';
import {insertRows} from './bulk';
import type {Db} from './database';
import type {TallyRow} from './tables';

const WIDTHS = {sold: 3, cost: 2, hours: 2};

function tallyIn<Key>(tallies: Map<Span, Tally<Key>>, span: Span): Tally<Key> {
  let tally = tallies.get(span);
  if (!tally) tallies.set(span, (tally = new Map()));
  return tally;
}

/** One kind of a shop's totals by date, month and year, and the changes that wait to be saved to them. */
export class Tallies<Key = number> {
  private readonly changes = new Map<string, Tally<Key>>();

  constructor(
    private readonly db: Db,
    private readonly shop: number,
    private readonly kind: TallyRow['kind'],
  ) {}

  add(date: string, key: Key, figures: readonly number[], sign = 1): void {
    addFigures(tallyIn(this.changes, date), key, figures, sign);
  }

  private packed(bytes?: Buffer): PackedTally {
    return new PackedTally(WIDTHS[this.kind], bytes);
  }

  /** The tallies of some spans, or of all. */
  private async stored(spans?: Span[]): Promise<Map<Span, PackedTally>> {
    const rows = await this.db
      .selectFrom('tallies')
      .select(['span', 'figures'])
      .where('shop', '=', this.shop)
      .where('kind', '=', this.kind)
      .$if(!!spans, query => query.where('span', 'in', spans as Span[]))
      .execute();
    return new Map(rows.map(row => [row.span, this.packed(row.figures)]));
  }

  private changesBySpan(codeOf: (key: Key) => number): Map<Span, Tally> {
    const bySpan = new Map<Span, Tally>();
    for (const [date, changes] of this.changes) {
      const tallies = spansAround(date).map(span => tallyIn(bySpan, span));
      for (const [key, figures] of changes) {
        if (!figures.some(Boolean)) continue;
        const code = codeOf(key);
        for (const tally of tallies) addFigures(tally, code, figures);
      }
    }
    return new Map([...bySpan].filter(([, tally]) => tally.size > 0));
  }

  async totalFor(period: Period): Promise<Tally> {
    const signs = spansCovering(period);
    const total: Tally = new Map();
    for (const [span, packed] of await this.stored([...signs.keys()]))
      packed.addTo(total, signs.get(span));
    return total;
  }

  async save(codeOf: (key: Key) => number = Number): Promise<void> {
    const {db, shop, kind} = this;
    const changed = [...this.changesBySpan(codeOf)];
    this.changes.clear();
    for (let i = 0; i < changed.length; i += LIMITS.page) {
      const some = changed.slice(i, i + LIMITS.page);
      const stored = await this.stored(some.map(([span]) => span));
      const rows = some.map(([span, changes]) => {
        const {bytes} = (stored.get(span) ?? this.packed()).plus(changes);
        return {shop, kind, span, figures: Buffer.from(bytes.buffer)};
      });
      await insertRows(db, 'tallies', rows, {
        key: ['shop', 'kind', 'span'],
        set: ['figures'],
      });
    }
  }

  /** The spans in which what is stored is not what has been added here. Codes that `groupOf` joins are compared together. */
  async differingSpans(
    codeOf: (key: Key) => number = Number,
    groupOf: (code: number) => number = Number,
  ): Promise<Span[]> {
    const [has, due] = [await this.stored(), this.changesBySpan(codeOf)];
    return [...new Set([...has.keys(), ...due.keys()])].filter(span => {
      const gaps = tallyIn(due, span);
      has.get(span)?.addTo(gaps, -1);
      const groups: Tally = new Map();
      for (const [code, gap] of gaps) addFigures(groups, groupOf(code), gap);
      return [...groups.values()].flat().some(Boolean);
    });
  }
}
