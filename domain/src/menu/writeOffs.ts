import type {Match} from '../records/menu';
import {nameKey} from '../text';
import {matchKey} from './history';
import type {MenuHistory, RecipeVersion} from './history';
import {addIngredient, ingredientsOf, NO_SIZE} from './recipes';
import type {Ingredients, PortionPart, Usage} from './recipes';

/** What the menu needs to know of an order's line. */
export interface SoldLine {
  productId?: string | null;
  name: string;
  size?: string | null;
  qty: number;
  options?:
    readonly {optionId: string; name: string; qty?: number | null}[] | null;
}

/** A sale's date, and its place among the shop's writes. */
export interface Booked {
  date: string;
  bookedSeq: number;
}

const BOOKED_NOW: Booked = {date: '', bookedSeq: Infinity};

/** A product, size or option that the menu does not have, or a product that has no `recipe`. */
export interface MenuGap {
  kind: Match['kind'] | 'recipe';
  /** The id or label that was sent. For a missing recipe, the product's id on the menu. */
  sent: string;
  /** The option's name, or else the line's. */
  name: string;
  /** For a size or a recipe, the product on the menu. */
  productId?: string;
}

/** One line of an order, as the menu understands it. */
export interface Portion {
  /** Its recipe, if it has one, and its options. */
  parts: PortionPart[];
  gaps: MenuGap[];
  /** The product, where it should have written off a recipe and had none. */
  unreciped?: string;
}

/** Works out what sales write off, each by the recipes in force when it was booked. */
export class Recipes {
  /** Newest first. */
  private readonly versions = new Map<string, RecipeVersion[]>();
  private readonly matches: Map<string, Match['to']>;

  constructor({versions, matches}: MenuHistory) {
    for (const version of versions) {
      const {id} = version;
      this.versions.set(id, [version, ...(this.versions.get(id) ?? [])]);
    }
    this.matches = new Map(matches.map(one => [matchKey(one), one.to]));
  }

  /** What something sent means. Null where it is matched to nothing, and undefined where it is unknown. */
  private find(
    {kind, sent, productId}: Omit<Match, 'name' | 'to'>,
    {date, bookedSeq}: Booked,
  ): RecipeVersion | null | undefined {
    const inForce = (name: string): RecipeVersion | undefined =>
      this.versions
        .get(productId ?? name)
        ?.find(
          ({size, seq, applyFrom}) =>
            size === (productId ? name : NO_SIZE) &&
            (seq <= bookedSeq || (applyFrom !== null && applyFrom <= date)),
        );
    const own = inForce(sent);
    if (own) return own;
    const to = this.matches.get(matchKey({kind, sent, productId}));
    return typeof to === 'string' ? inForce(to) : to;
  }

  portionOf(line: SoldLine, booked = BOOKED_NOW): Portion {
    const portion: Portion = {parts: [], gaps: []};
    const {parts, gaps} = portion;
    const lookUp = (sent: Omit<Match, 'to'>): RecipeVersion | undefined => {
      const key = sent.kind === 'size' ? nameKey(sent.sent) : sent.sent;
      const version = this.find({...sent, sent: key}, booked);
      if (version === undefined) gaps.push(sent);
      return version ?? undefined;
    };

    const {productId: sent, name, size} = line;
    const product = sent ? lookUp({kind: 'product', sent, name}) : undefined;
    if (product) {
      const productId = product.id;
      const own: Usage | undefined = size
        ? lookUp({kind: 'size', sent: size, name, productId})?.usage
        : undefined;
      const usage = own?.add.length ? own : product.usage;
      if (usage.add.length > 0) parts.push({usage, qty: 1});
      else portion.unreciped = productId;
      if (portion.unreciped && gaps.length === 0)
        gaps.push({kind: 'recipe', sent: productId, name, productId});
    } else if (sent && gaps.length > 0) {
      portion.unreciped = sent;
    }

    for (const chosen of line.options ?? []) {
      const {optionId, qty} = chosen;
      const option = lookUp({
        kind: 'option',
        sent: optionId,
        name: chosen.name,
      });
      if (option) parts.push({usage: option.usage, qty: qty ?? 1});
    }
    return portion;
  }

  /** What in some lines today's menu cannot account for. */
  check(lines: readonly SoldLine[]): MenuGap[] {
    return lines.flatMap(line => this.portionOf(line).gaps);
  }

  /** How much of each item some lines use. */
  usedBy(lines: readonly SoldLine[], booked?: Booked): Ingredients {
    const used: Ingredients = new Map();
    for (const line of lines) {
      const {parts} = this.portionOf(line, booked);
      for (const [itemId, qty] of ingredientsOf(parts))
        addIngredient(used, itemId, qty * line.qty);
    }
    return used;
  }
}

export interface BookedSale extends Booked {
  lines: readonly SoldLine[];
}

/** A change to the menu's history, and what it does to sales already booked. */
export class Redo {
  readonly was: Recipes;
  readonly now: Recipes;

  constructor(
    readonly before: MenuHistory,
    readonly after: MenuHistory,
  ) {
    this.was = new Recipes(before);
    this.now = new Recipes(after);
  }

  /** The lines of a sale that now come under another version of a recipe or an option. */
  touchedLines(sale: BookedSale): SoldLine[] {
    return sale.lines.filter(line => {
      const was = this.was.portionOf(line, sale);
      const now = this.now.portionOf(line, sale);
      return (
        was.unreciped !== now.unreciped ||
        was.parts.length !== now.parts.length ||
        was.parts.some(({usage}, index) => usage !== now.parts[index]?.usage)
      );
    });
  }

  /**
   * What a sale writes off in place of `standing`. Its other lines keep what they took, which
   * may be less than their recipes say: an item that was archived then gave nothing.
   */
  usedBy(sale: BookedSale, standing: Ingredients): Ingredients {
    const touched = this.touchedLines(sale);
    const used = this.now.usedBy(touched, sale);
    const rest = sale.lines.filter(line => !touched.includes(line));
    if (rest.length === 0) return used;
    const shared = this.was.usedBy(touched, sale);
    const due = this.was.usedBy(rest, sale);
    for (const [itemId, taken] of standing) {
      const isShared = shared.has(itemId) || used.has(itemId);
      const kept = isShared ? Math.min(taken, due.get(itemId) ?? 0) : taken;
      if (kept > 0) addIngredient(used, itemId, kept);
    }
    return used;
  }
}
