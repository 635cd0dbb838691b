import {groupBy} from '../lists';
import type {Match} from '../records/menu';
import {nameKey} from '../text';
import {matchKey} from './history';
import type {MenuHistory, RecipeVersion} from './history';
import {addIngredient, ingredientsOf, NO_SIZE} from './recipes';
import type {Ingredients, PortionPart} from './recipes';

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
  /** What one portion of the line takes. */
  ingredients: Ingredients;
  gaps: MenuGap[];
  /** The product, where it should have written off a recipe and had none. */
  unreciped: string | undefined;
}

/** Works out what sales write off, each by the recipes in force when it was booked. */
export class Recipes {
  /** Of products and options, by id. */
  private readonly versions = new Map<string, RecipeVersion[]>();
  /** By product, then size. */
  private readonly sizes = new Map<string, Map<string, RecipeVersion[]>>();
  private readonly matches: Map<string, Match['to']>;
  private readonly lastSeq: number;
  /** Lines under today's menu: a new order's are each asked about several times. */
  private readonly current = new Map<SoldLine, Portion>();

  constructor({versions, matches}: MenuHistory) {
    for (const [id, all] of groupBy(versions, one => one.id)) {
      const bySize = groupBy(all, ({size}) => size);
      this.versions.set(id, bySize.get(NO_SIZE) ?? []);
      this.sizes.set(id, bySize);
    }
    this.matches = new Map(matches.map(one => [matchKey(one), one.to]));
    this.lastSeq = versions.reduce((last, {seq}) => Math.max(last, seq), 0);
  }

  /**
   * What something sent means: null where it is matched to nothing, and undefined where it is
   * unknown. A match or a revision may name what joined the menu after the sale, in its first version.
   */
  private find(
    kind: Match['kind'],
    sent: string,
    {date, bookedSeq}: Booked,
    productId?: string,
  ): RecipeVersion | null | undefined {
    const versions = productId ? this.sizes.get(productId) : this.versions;
    const isInForce = ({seq, applyFrom}: RecipeVersion): boolean =>
      seq <= bookedSeq || (applyFrom !== null && applyFrom <= date);
    const own = versions?.get(sent)?.findLast(isInForce);
    if (own) return own;
    const to = this.matches.get(matchKey({kind, sent, productId}));
    if (to === null) return null;
    const meant = versions?.get(to ?? sent);
    return meant?.findLast(isInForce) ?? meant?.[0];
  }

  read(
    {productId: sent, name, size, options}: SoldLine,
    booked = BOOKED_NOW,
  ): Portion {
    const parts: PortionPart[] = [];
    const gaps: MenuGap[] = [];
    let unreciped: string | undefined;

    const product = sent ? this.find('product', sent, booked) : null;
    if (product) {
      const productId = product.id;
      const own = size
        ? this.find('size', nameKey(size), booked, productId)
        : null;
      const {usage} = own?.usage.add.length ? own : product;
      if (usage.add.length > 0) parts.push({usage, qty: 1});
      else unreciped = productId;
      if (size && own === undefined)
        gaps.push({kind: 'size', sent: size, name, productId});
      else if (unreciped)
        gaps.push({kind: 'recipe', sent: productId, name, productId});
    } else if (sent && product === undefined) {
      unreciped = sent;
      gaps.push({kind: 'product', sent, name});
    }

    for (const chosen of options ?? []) {
      const option = this.find('option', chosen.optionId, booked);
      if (option) parts.push({usage: option.usage, qty: chosen.qty ?? 1});
      else if (option === undefined)
        gaps.push({kind: 'option', sent: chosen.optionId, name: chosen.name});
    }
    return {parts, ingredients: ingredientsOf(parts), gaps, unreciped};
  }

  /** Like `read`, but it remembers the line. */
  portionOf(line: SoldLine, booked = BOOKED_NOW): Portion {
    if (booked.bookedSeq < this.lastSeq) return this.read(line, booked);
    let portion = this.current.get(line);
    if (!portion) this.current.set(line, (portion = this.read(line, booked)));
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
      for (const [itemId, qty] of this.portionOf(line, booked).ingredients)
        addIngredient(used, itemId, qty * line.qty);
    }
    return used;
  }
}
