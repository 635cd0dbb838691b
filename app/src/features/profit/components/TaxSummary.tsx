import type {ProfitReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Card,
  KeyValue,
  SectionHeading,
  Text,
  useFormat,
} from '../../../components';
import {useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {formatRate} from '../taxRate';

export function TaxSummary({
  report,
}: {
  report: ProfitReport;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {hasTax} = useShop().shop;
  const {salesTax, purchaseTax, taxRates} = report;
  if (!hasTax && salesTax === 0 && purchaseTax === 0) return null;
  const owed = salesTax - purchaseTax;
  return (
    <>
      <SectionHeading
        title="Tax"
        action={{
          label: 'Tax rate',
          onPress: () => navigation.navigate('ShopDetails'),
        }}
      />
      <Card accessibilityLabel="Tax">
        <KeyValue label="Tax collected" value={format.money(salesTax)} />
        {taxRates.map(({taxRate, sales, refunds, tax}) => (
          <Text key={String(taxRate)} variant="caption" tone="muted">
            {format.money(tax)} within {format.money(sales - refunds)}{' '}
            {taxRate === null
              ? 'as the orders gave it'
              : `at ${formatRate(taxRate)}`}
          </Text>
        ))}
        <KeyValue label="Tax paid" value={format.money(purchaseTax)} />
        <KeyValue
          strong
          label={owed < 0 ? 'Difference to reclaim' : 'Difference to pay'}
          value={format.money(Math.abs(owed))}
        />
      </Card>
    </>
  );
}
