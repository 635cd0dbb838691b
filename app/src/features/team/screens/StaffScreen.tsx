import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {UnderlinedTabs} from '../../../components';
import {useParams, type TabParams} from '../../../utils/navigation';
import {DrinksView} from '../components/DrinksView';
import {ShiftList} from '../components/ShiftList';
import {TeamView} from '../components/TeamView';
import {useTeamReport} from '../useTeamReport';

const VIEWS = [
  {value: 'team', label: 'Team'},
  {value: 'drinks', label: 'Drinks'},
  {value: 'shifts', label: 'Shifts'},
] as const;

export function StaffScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParams, 'Staff'>>();
  const view = useParams<'Staff'>()?.view ?? 'team';
  const team = useTeamReport();
  const toolbar = (
    <UnderlinedTabs
      label="Staff and shifts"
      options={VIEWS}
      value={view}
      onChange={next => navigation.setParams({view: next})}
    />
  );
  if (view === 'shifts') return <ShiftList toolbar={toolbar} />;
  if (view === 'drinks') return <DrinksView toolbar={toolbar} {...team} />;
  return <TeamView toolbar={toolbar} {...team} />;
}
