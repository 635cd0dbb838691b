import {portionCost, withoutTax, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {KeyValue, Text, useFormat} from '../../../components';
import {useShop} from '../../../store';
import {formatRate, rateRule} from '../../profit';
import {readableLines, type RecipeValues} from '../form/fields';

interface Props {
  recipe: readonly RecipeValues[];
  price: string;
  taxRate: string;
  items: readonly StockItem[];
}

/** What a portion costs at today's average costs, and what is left of its price without tax. */
export function PortionCost({
  recipe,
  price,
  taxRate,
  items,
}: Props): ReactElement | null {
  const format = useFormat();
  const {shop} = useShop();
  if (recipe.length === 0) return null;
  const used = items.filter(
    item => !item.archived && recipe.some(line => line.itemId === item.id),
  );
  const cost = portionCost(
    readableLines(recipe, format),
    id => used.find(item => item.id === id)?.avgCost ?? 0,
  );
  const uncosted = used.filter(item => item.avgCost === 0);
  const sold = format.parseMoney(price);
  const rate = rateRule.safeParse(taxRate).data ?? shop.taxRate ?? 0;
  const kept = sold.ok ? withoutTax(sold.value, rate) : null;
  const margin = kept === null ? null : kept - cost;
  const share =
    kept && kept > 0
      ? ` (${format.number(1 - cost / kept, {style: 'percent'})})`
      : '';
  return (
    <>
      {rate > 0 && (
        <KeyValue
          label={`Price without ${formatRate(rate)} tax`}
          value={format.money(kept)}
        />
      )}
      <KeyValue label="Portion cost" value={format.money(cost)} />
      <KeyValue
        strong
        label="Margin"
        value={format.money(margin) + share}
        tone={(margin ?? 0) < 0 ? 'negative' : 'text'}
      />
      {uncosted.length > 0 && (
        <Text variant="caption" tone="warning">
          No cost yet for {uncosted.map(item => item.name).join(', ')}, so the
          real margin is lower.
        </Text>
      )}
    </>
  );
}
