import {knownSuppliers, type Supply} from '@coffee/domain';
import {useMemo} from 'react';
import {useFormat, type Loadable} from '../../components';
import {useAll, useRead} from '../../store';

/** The stock, its forecast, the suppliers and what is on order, with waiting edits included. */
export function useSupply(): Loadable<Supply> {
  const {today, system} = useFormat();
  const reads = [
    useAll('listStockItems'),
    useRead('getUsageReport'),
    useRead('getPurchasing'),
    useRead('listDeliveries'),
    useAll('listSuppliers'),
    useAll('listPurchaseOrders'),
  ] as const;
  const [
    {data: items},
    {data: usage},
    {data: purchasing},
    {data: recent},
    {data: records},
    {data: orders},
  ] = reads;
  const data = useMemo(() => {
    if (!items || !usage || !purchasing || !recent || !records || !orders)
      return undefined;
    const {lastDeliveries, lastPurchases} = purchasing;
    const deliveries = [...lastDeliveries, ...recent.items];
    const suppliers = knownSuppliers(records, deliveries, orders, today);
    return {today, system, items, usage, lastPurchases, suppliers, orders};
  }, [today, system, items, usage, purchasing, recent, records, orders]);
  const error = reads.find(read => !read.data && read.error)?.error;
  return {
    data,
    error,
    isPending: !data && !error,
    refetch: () => Promise.all(reads.map(read => read.refetch())),
  };
}
