import {
  farOffFrom,
  lastPurchaseOf,
  priceLine,
  type Delivery,
  type DeliveryInput,
  type DeliveryLine,
} from '@coffee/domain';
import type {Format} from '../../../components';
import {confirm} from '../../../utils/dialog';
import {quotedMeasure} from './lines';
import type {Known} from './values';

const USUAL = {last: 'Last time it was', average: 'Its average cost is'};

/** Asks about prices far from the last or the average, which mostly come from a wrong unit or a lost point. */
export async function confirmPrices(
  {supplier, lines}: DeliveryInput,
  saved: Delivery | undefined,
  {items, purchasing}: Known,
  format: Format,
): Promise<boolean> {
  function doubtAbout(line: DeliveryLine): string | undefined {
    const {itemId, qty, total, unitCost} = line;
    const item = items.get(itemId);
    const own = saved?.lines.filter(one => one.itemId === itemId) ?? [];
    if (!item || own.some(one => one.unitCost === unitCost)) return;
    const price = (cost: number): string =>
      format.unitCost(cost, quotedMeasure(line.pack, item, format));
    const last = lastPurchaseOf(purchasing, itemId, supplier)?.unitCost ?? 0;
    // On an edit the average holds the very slip that is being mended.
    const usual = {last, average: last && own.length > 0 ? 0 : item.avgCost};
    const from = farOffFrom(unitCost, usual);
    if (!from) return;
    return `${item.name}: ${format.exactQuantity(qty, item.unit)} for ${format.money(total)} is ${price(unitCost)}.\n${USUAL[from]} ${price(usual[from])}.`;
  }

  const doubts = lines.flatMap(line => doubtAbout(priceLine(line)) ?? []);
  return (
    doubts.length === 0 ||
    confirm({
      title:
        doubts.length > 1 ? 'Are these prices right?' : 'Is this price right?',
      message: doubts.join('\n\n'),
      confirmLabel: 'Yes, save',
      cancelLabel: 'Let me check',
    })
  );
}
