import {monthOf, repack} from '@coffee/domain/model';
import type {Rated} from '@coffee/domain/model';
import {ratedOf, storeMonth} from '../../db/ratingMonths';
import type {FeedbackRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {entry} from './runningTotals';
import type {Sign} from './runningTotals';

type Counts = Map<string, [Rated, number]>;

/** What a write changes in the packed months of ratings that the baristas report reads. */
export class RatingTotals {
  private readonly months = new Map<string, Counts>();

  constructor(private readonly scope: ShopScope) {}

  countFeedback(feedback: FeedbackRow | undefined, sign: Sign): void {
    if (!feedback) return;
    const rated = ratedOf(feedback);
    const counts = entry(
      this.months,
      monthOf(rated.date),
      (): Counts => new Map(),
    );
    entry(counts, JSON.stringify(rated), (): [Rated, number] => [
      rated,
      0,
    ])[1] += sign;
  }

  async save(): Promise<void> {
    const {db, shop} = this.scope;
    for (const [month, counts] of this.months) {
      const changes = [...counts.values()].filter(([, count]) => count !== 0);
      if (changes.length === 0) continue;
      const stored = await db
        .selectFrom('ratingMonths')
        .selectAll()
        .where('shop', '=', shop.key)
        .where('month', '=', month)
        .executeTakeFirst();
      await storeMonth(db, shop.key, repack(month, stored, changes));
    }
  }
}
