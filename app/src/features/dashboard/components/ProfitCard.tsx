import type {Period, ProfitReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FigureCard, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';

interface Props {
  label: string;
  period: Period;
  report: ProfitReport | undefined;
}

/** Left out for a period without sales, so that a new shop sees none. */
export function ProfitCard({
  label,
  period,
  report,
}: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  if (!report?.sales) return null;
  const {profit, sales, productsWithoutRecipe, itemsWithoutCost} = report;
  return (
    <FigureCard
      label={label}
      value={format.money(profit)}
      tone={toneOfSign(profit)}
      note={`on ${format.money(sales)} of sales`}
      status={
        productsWithoutRecipe.length + itemsWithoutCost.length > 0
          ? {label: 'Costs missing', icon: 'warning-amber', tone: 'warning'}
          : undefined
      }
      onPress={() => navigation.navigate('Profit', period)}
    />
  );
}
