import {isBooked, splitOrder} from '@coffee/domain';
import type {TaxRates} from '@coffee/domain';
import {SoldMix} from '../../db/mixTotals';
import type {ShopScope} from '../../scope/shop';
import type {DatedOrder, SoldOrder} from './orderRows';
import {refundDatesOf} from './payments';
import type {Sign} from './runningTotals';
import {TaxDays} from './taxDays';

/** The totals that depend on how an order is shared over its lines and rates. Each order is split once for all of them. */
export class SoldTotals {
  readonly taxDays: TaxDays;
  readonly mix: SoldMix;

  constructor(private readonly scope: ShopScope) {
    this.taxDays = new TaxDays(scope);
    this.mix = new SoldMix(scope);
  }

  async count(
    orders: readonly DatedOrder[],
    rates: TaxRates,
    sign: Sign,
  ): Promise<void> {
    const booked = orders.filter(({order}) => isBooked(order));
    const datesOf = await refundDatesOf(
      this.scope,
      booked.map(({order}) => order),
    );
    for (const {order, date, bookedSeq} of booked) {
      const sold: SoldOrder = {
        order,
        date,
        bookedSeq,
        split: splitOrder(order, productId => rates.rateOf(productId, date)),
        refundDates: datesOf(order.id),
      };
      this.taxDays.count(sold, sign);
      this.mix.count(sold, sign);
    }
  }

  async save(): Promise<void> {
    await this.taxDays.save();
    await this.mix.save();
  }
}
