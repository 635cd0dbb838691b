import {useState, type ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {ExpenseForm} from '../components/ExpenseForm';

export function ExpenseFormScreen(): ReactElement {
  const id = useParams<'ExpenseForm'>()?.id;
  const query = useRead('getTransaction', id ? {id} : null);
  // The form edits the version that it opened with, so that a change made elsewhere is noticed.
  const [opened, setOpened] = useState(query.data);
  if (!opened && query.data) setOpened(query.data);
  if (!id || opened) return <ExpenseForm expense={opened} />;
  return (
    <Page title="Edit expense">
      <LoadState query={query}>{() => null}</LoadState>
    </Page>
  );
}
