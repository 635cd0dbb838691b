import type {ReactElement} from 'react';
import {ListPage, ListRow, useFormat, WaitingChip} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {rhythmText} from '../wording';

export function SeriesListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const all = useAll('listSeries');
  const add = {
    label: 'Add repeating expense',
    onPress: () => navigation.navigate('ExpenseForm', {every: 'month'}),
  };
  return (
    <ListPage
      title="Repeating expenses"
      query={all}
      items={all.data}
      add={add}
      renderItem={series => (
        <ListRow
          title={
            [series.category, series.note].filter(Boolean).join(' · ') ||
            'Expense'
          }
          subtitle={rhythmText(series.every, series.startDate)}
          value={format.money(series.amount)}
          valueNote={`Next: ${format.day(series.nextDate)}`}
          onPress={() => navigation.navigate('SeriesForm', {id: series.id})}>
          {series.waiting && <WaitingChip />}
        </ListRow>
      )}
      empty={{
        icon: 'repeat',
        title: 'No repeating expenses',
        message: 'Enter rent or wages once, and each is booked on its day.',
        action: {...add, label: 'Add one'},
      }}
    />
  );
}
