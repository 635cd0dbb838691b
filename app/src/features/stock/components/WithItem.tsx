import type {StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useAll, useRead, type Marked} from '../../../store';

/** Takes an item from the list that the device always holds, so its screens open at once, also offline. */
export function WithItem({
  id,
  children,
}: {
  id: string;
  children: (item: Marked<StockItem>) => ReactElement;
}): ReactElement {
  const listed = useAll('listStockItems').data?.find(item => item.id === id);
  const single = useRead('getStockItem', listed ? null : {id});
  const item = listed ?? single.data;
  return item ? (
    children(item)
  ) : (
    <Page title="Item">
      <LoadState query={single}>{() => null}</LoadState>
    </Page>
  );
}
