import {flowOf, isPayment, type Transaction} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  LoadState,
  Page,
  SectionHeading,
  Text,
  useFormat,
  WAITING,
} from '../../../components';
import {useRead, type Marked} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';
import {ExpenseFacts} from '../components/ExpenseFacts';
import {OrderFacts} from '../components/OrderFacts';
import {dateText, titleOf, transactionTypes} from '../wording';

export function TransactionDetailScreen(): ReactElement {
  const {id} = useParams<'TransactionDetail'>();
  const format = useFormat();
  const query = useRead('getTransaction', {id});
  // An expense leaves the data as soon as its deletion is queued, but stays on screen until that is answered.
  const [deleting, setDeleting] = useState<Marked<Transaction>>();
  const data = deleting ?? query.data;
  return (
    <Page title={data ? transactionTypes[data.type].label : 'Transaction'}>
      <LoadState query={{...query, data}}>
        {transaction => {
          const {date, createdAt, orderId, tax, waiting} = transaction;
          const flow = flowOf(transaction);
          const when = isPayment(transaction)
            ? `${format.day(date)}, ${format.time(createdAt)}`
            : dateText(date, format);
          return (
            <>
              <FigureGrid>
                <FigureCard
                  wide
                  label={titleOf(transaction)}
                  value={format.signedMoney(flow)}
                  tone={toneOfSign(flow)}
                  note={
                    tax ? `${when} · Includes ${format.money(tax)} tax` : when
                  }
                  status={waiting ? WAITING : undefined}
                />
              </FigureGrid>
              {!isPayment(transaction) && (
                <ExpenseFacts expense={transaction} onDeleting={setDeleting} />
              )}
              {orderId && (
                <>
                  <SectionHeading title="Order" />
                  <OrderFacts id={orderId} />
                  <Text variant="label" tone="muted">
                    Payments come from the pre-order service and cannot be
                    changed here.
                  </Text>
                </>
              )}
            </>
          );
        }}
      </LoadState>
    </Page>
  );
}
