import {type StockReport} from '@coffee/domain';
import {type ReactElement} from 'react';
import {
  Card,
  FigureCard,
  FigureGrid,
  Notice,
  useFormat,
} from '../../../components';
import {ESTIMATED} from '../wording';
import {ValueFlow} from './ValueFlow';
import {WasteByReason} from './WasteByReason';
import {WithoutRecipe} from './WithoutRecipe';

export function ReportSummary({report}: {report: StockReport}): ReactElement {
  const format = useFormat();
  const {used, netSales, costShare, productsWithoutRecipe} = report;
  return (
    <>
      {report.estimated && <Notice tone="muted" message={ESTIMATED} />}
      <FigureGrid>
        <FigureCard
          label="Ingredients used"
          value={format.money(used)}
          note="by recipe, at cost"
        />
        <FigureCard
          label="Cost of goods"
          value={format.money(report.costOfGoods)}
          note={
            costShare === null
              ? 'no sales'
              : `${format.percent(costShare)} of ${format.money(netSales)} net sales`
          }
        />
      </FigureGrid>
      <Card accessibilityLabel="All items">
        <ValueFlow values={report} />
      </Card>
      {report.waste.length > 0 && <WasteByReason report={report} />}
      {productsWithoutRecipe.length > 0 && (
        <WithoutRecipe products={productsWithoutRecipe} />
      )}
    </>
  );
}
