import type {ReactElement} from 'react';
import {ListPage, useFormat} from '../../../components';
import {usePaged} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {TransactionRow} from '../components/TransactionRow';
import {dateText, transactionTypes} from '../wording';

/** The transactions behind a figure. */
export function TransactionsScreen(): ReactElement {
  const format = useFormat();
  const filter = useParams<'Transactions'>();
  const {type, category} = filter;
  const transactions = usePaged('listTransactions', filter);
  const kind = `${type ? transactionTypes[type].label : 'Transaction'}s`;
  return (
    <ListPage
      title={category === undefined ? kind : category || 'No category'}
      query={transactions}
      items={transactions.data}
      sectionOf={({date}) => dateText(date, format)}
      renderItem={transaction => <TransactionRow transaction={transaction} />}
      empty={{
        icon: 'receipt-long',
        title: `No ${kind.toLowerCase()} in this period`,
      }}
    />
  );
}
