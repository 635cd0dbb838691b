import {itemsUsedBy, optionCost} from '@coffee/domain';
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

/** What an option adds to the cost of a portion at today's average costs: "Costs €0.14–€0.21". */
export function optionCostText(
  option: Usage & Pick<MenuOption, 'productIds'>,
  {products, items}: Menu,
  format: Format,
): string {
  const ids = itemsUsedBy(option);
  if (ids.length === 0) return 'No ingredients';
  const used = items.filter(item => ids.includes(item.id) && !item.archived);
  const uncosted = used.find(item => item.avgCost === 0);
  if (uncosted) return `No cost yet for ${uncosted.name}`;
  const {least, most} = optionCost(
    option,
    products.filter(({id}) => option.productIds.includes(id)),
    id => used.find(item => item.id === id)?.avgCost ?? 0,
  );
  return least < 0 && most <= 0
    ? `Saves ${moneyRange([least, most].map(Math.abs), format)}`
    : `Costs ${moneyRange([least, most], format)}`;
}

export const confirmDelete = (name: string): Promise<boolean> =>
  confirm({
    title: `Delete ${name}?`,
    message: 'It leaves the menu now. Past orders keep its name and price.',
    confirmLabel: 'Delete',
    destructive: true,
  });
