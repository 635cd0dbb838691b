import {coverOf} from '@coffee/domain';
import {useMemo} from 'react';
import {useAll, useRead, useShop} from '../../store';

/** How long each item lasts and how much of it is on order. Until that is loaded, nothing is known. */
export function useCover(): ReturnType<typeof coverOf> {
  const {today} = useShop();
  const usage = useRead('getUsageReport').data;
  const orders = useAll('listPurchaseOrders').data;
  return useMemo(
    () => coverOf(usage ?? {date: today, items: []}, orders ?? [], today),
    [usage, orders, today],
  );
}
