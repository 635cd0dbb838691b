import {type Period, type ProfitReport} from '@coffee/domain';
import type {Format} from '../../components';
import type {Navigation} from '../../utils/navigation';

/** A line of the statement. */
export interface Line {
  label: string;
  amountIn: (report: ProfitReport) => number;
  open: () => void;
  /** What it adds up from. */
  parts?: Line[];
}

/** "28.6%" of net sales, where there are any. */
export const shareOfSales = (
  amount: number,
  {netSales}: ProfitReport,
  format: Format,
): string | undefined =>
  netSales > 0 ? format.percent(amount / netSales) : undefined;

/** The costs of some reports. A part that is 0 in all of them is left out. */
export function costLines(
  reports: readonly ProfitReport[],
  period: Period,
  navigation: Navigation,
): Line[] {
  const inUse = (line: Line): boolean => reports.some(line.amountIn);
  const stock =
    (rank: NonNullable<StackRoutes['StockReport']>['rank']) => (): void =>
      navigation.navigate('StockReport', {...period, rank});
  const expenses = (category?: string) => (): void =>
    navigation.navigate('Transactions', {...period, type: 'expense', category});
  const names = reports.flatMap(r => r.categories.map(one => one.category));
  const categories = [...new Set(names)].map((name): Line => ({
    label: name ?? 'No category',
    amountIn: report =>
      report.categories.find(one => one.category === name)?.amount ?? 0,
    open: expenses(name ?? ''),
  }));
  const goods: Line[] = [
    {label: 'Recipes', amountIn: r => r.goods.used, open: stock('used')},
    {label: 'Waste', amountIn: r => r.goods.wasted, open: stock('wasted')},
    {
      label: 'Count losses',
      amountIn: r => r.goods.countLosses,
      open: stock('countVariance'),
    },
    {
      label: 'Other stock changes',
      amountIn: r => r.goods.other,
      open: stock('costOfGoods'),
    },
  ];
  const charges: Line = {
    label: 'Delivery charges',
    amountIn: report => report.deliveryCharges,
    open: () => navigation.navigate('Deliveries', period),
  };
  return [
    {
      label: 'Cost of goods',
      amountIn: report => report.costOfGoods,
      open: stock('costOfGoods'),
      parts: goods.filter(inUse),
    },
    {
      label: 'Other expenses',
      amountIn: report => report.otherExpenses,
      open: expenses(),
      parts: [...categories, charges].filter(inUse),
    },
  ];
}
