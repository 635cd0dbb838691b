import type {ReactElement} from 'react';
import {ListPage} from '../../../components';
import {usePaged, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {FeedbackCard} from '../components/FeedbackCard';
import {ShiftFacts} from '../components/ShiftFacts';

export function ShiftDetailScreen(): ReactElement {
  const {id} = useParams<'ShiftDetail'>();
  const shift = useRead('getShift', {id});
  const among = {shiftId: id};
  const feedback = usePaged('listFeedback', among);
  return (
    <ListPage
      cards
      title="Shift"
      query={shift.data ? feedback : shift}
      items={shift.data && feedback.data}
      onRefresh={() => Promise.all([shift.refetch(), feedback.refetch()])}
      header={shift.data && <ShiftFacts shift={shift.data} />}
      renderItem={item => <FeedbackCard feedback={item} among={among} />}
      empty={{icon: 'star-border', title: 'No feedback on this shift'}}
    />
  );
}
