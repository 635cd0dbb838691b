import type {ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useOpened} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {ExpenseForm} from '../components/ExpenseForm';

export function ExpenseFormScreen(): ReactElement {
  const {id, ...preset} = useParams<'ExpenseForm'>() ?? {};
  const query = useOpened('getTransaction', id ? {id} : null);
  if (!id || query.data)
    return <ExpenseForm expense={query.data} preset={preset} />;
  return (
    <Page title="Edit expense">
      <LoadState query={query}>{() => null}</LoadState>
    </Page>
  );
}
