import {portionCost, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {KeyValue, Text, useFormat} from '../../../components';
import {readableLines, type RecipeValues} from '../form/fields';

interface Props {
  recipe: readonly RecipeValues[];
  price: string;
  items: readonly StockItem[];
}

/** What a portion costs at today's average costs, and what is left of its price. */
export function PortionCost({
  recipe,
  price,
  items,
}: Props): ReactElement | null {
  const format = useFormat();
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
  const margin = sold.ok ? sold.value - cost : null;
  const share =
    sold.ok && sold.value > 0
      ? ` (${format.number(1 - cost / sold.value, {style: 'percent'})})`
      : '';
  return (
    <>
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
