import {FIRST_DATE, periodBefore, type ProfitReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  LoadState,
  Page,
  PeriodSelector,
  useFormat,
  usePeriod,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';
import {WithoutRecipe} from '../../stock';
import {Bridge} from '../components/Bridge';
import {LeftOut} from '../components/LeftOut';
import {Statement} from '../components/Statement';
import {TaxSummary} from '../components/TaxSummary';
import {WithoutCost} from '../components/WithoutCost';
import {shareOfSales} from '../lines';

function Result({report}: {report: ProfitReport}): ReactElement {
  const format = useFormat();
  const {profit, productsWithoutRecipe, itemsWithoutCost} = report;
  const share = shareOfSales(profit, report, format);
  return (
    <FigureGrid>
      <FigureCard
        wide
        label="Profit"
        value={format.money(profit)}
        tone={toneOfSign(profit)}
        note={share ? `${share} of net sales` : 'No net sales in this period'}
        status={
          productsWithoutRecipe.length + itemsWithoutCost.length > 0
            ? {
                label: 'Costs are missing: see below',
                icon: 'warning-amber',
                tone: 'warning',
              }
            : undefined
        }
      />
    </FigureGrid>
  );
}

const isBlank = (report: ProfitReport): boolean =>
  ![report.sales, report.net, report.costOfGoods, report.received].some(
    Boolean,
  );

export function ProfitScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const selector = usePeriod(useParams<'Profit'>());
  const {period} = selector;
  const earlier = periodBefore(period, format.today);
  const query = useRead('getProfitReport', period);
  const before = useRead(
    'getProfitReport',
    earlier.from < FIRST_DATE ? null : earlier,
  );
  return (
    <Page
      title="Profit"
      onRefresh={() => Promise.all([query.refetch(), before.refetch()])}>
      <PeriodSelector {...selector} />
      <LeftOut />
      <LoadState
        query={query}
        isEmpty={report => isBlank(report) && isBlank(before.data ?? report)}
        empty={{
          icon: 'savings',
          title: 'Nothing sold or spent in this period',
          message: 'Profit starts with a sale or an expense.',
          action: {
            label: 'Add an expense',
            onPress: () => navigation.navigate('ExpenseForm'),
          },
        }}>
        {report => (
          <>
            <Result report={report} />
            <Statement
              report={report}
              period={period}
              before={{name: format.period(earlier), report: before.data}}
            />
            {report.productsWithoutRecipe.length > 0 && (
              <WithoutRecipe products={report.productsWithoutRecipe} />
            )}
            {report.itemsWithoutCost.length > 0 && (
              <WithoutCost items={report.itemsWithoutCost} />
            )}
            <Bridge report={report} />
            <TaxSummary report={report} />
          </>
        )}
      </LoadState>
    </Page>
  );
}
