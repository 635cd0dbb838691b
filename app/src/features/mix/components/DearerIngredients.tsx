import {groupBy, type SoldProduct} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Notice, useFormat} from '../../../components';
import {plural} from '../../../utils/plural';
import {riseText} from '../wording';

/** Names the dearer ingredient that lowered most margins. The rows mark the others too. */
export function DearerIngredients({
  products,
}: {
  products: readonly SoldProduct[];
}): ReactElement | null {
  const format = useFormat();
  const byItem = groupBy(
    products.filter(product => product.marginFall),
    product => product.marginFall?.itemId,
  );
  const [hit = []] = [...byItem.values()].sort((a, b) => b.length - a.length);
  const [first, ...rest] = hit;
  if (!first?.marginFall) return null;
  const more =
    rest.length > 0 ? ` and ${plural(rest.length, 'other product')}` : '';
  const others =
    byItem.size > 1
      ? ` ${plural(byItem.size - 1, 'other ingredient')} rose too.`
      : '';
  return (
    <Notice
      tone="warning"
      message={`${riseText(first.marginFall, format)}, which lowered the margin of ${first.name}${more}.${others}`}
    />
  );
}
