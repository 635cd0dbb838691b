import {optionCost} from '@coffee/domain';
import type {MenuOption, Usage} from '@coffee/domain';
import type {Format} from '../../components';
import {confirm} from '../../utils/dialog';
import type {Menu} from './useMenu';

/** "€3.90–€4.50", or one amount where they are all the same. */
export function moneyRange(amounts: readonly number[], format: Format): string {
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  return [...new Set([least, most])]
    .map(format.money)
    .join(least < 0 ? ' to ' : '–');
}

/** What an option adds to the cost of a portion, or saves, at today's average costs. */
export function optionCostWords(
  option: Usage & Pick<MenuOption, 'productIds'>,
  {products, items}: Pick<Menu, 'products' | 'items'>,
  format: Format,
): {verb: 'costs' | 'saves'; amount: string} {
  const {least, most} = optionCost(
    option,
    products.filter(({id}) => option.productIds.includes(id)),
    id => items.find(item => item.id === id && !item.archived)?.avgCost ?? 0,
  );
  return least < 0 && most <= 0
    ? {verb: 'saves', amount: moneyRange([least, most].map(Math.abs), format)}
    : {verb: 'costs', amount: moneyRange([least, most], format)};
}

export const confirmDelete = (name: string): Promise<boolean> =>
  confirm({
    title: `Delete ${name}?`,
    message: 'It leaves the menu now. Past orders keep its name and price.',
    confirmLabel: 'Delete',
    destructive: true,
  });
