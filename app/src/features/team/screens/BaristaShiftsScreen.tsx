import type {ReactElement} from 'react';
import {useParams} from '../../../utils/navigation';
import {ShiftList} from '../components/ShiftList';

export function BaristaShiftsScreen(): ReactElement {
  const {staffId, period} = useParams<'BaristaShifts'>();
  return (
    <ShiftList
      key={staffId}
      title="Shifts"
      initialStaffId={staffId}
      initialPeriod={period}
    />
  );
}
