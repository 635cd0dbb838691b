import type {ReactElement} from 'react';
import {useAll} from '../../../store';
import {FilterMenu} from '../../../components';

interface Props {
  staffId: string | undefined;
  onChange: (staffId: string | undefined) => void;
}

export function BaristaMenu({staffId, onChange}: Props): ReactElement {
  const staff = useAll('listStaff').data ?? [];
  return (
    <FilterMenu
      title="Barista"
      value={staffId}
      narrowed={!!staffId}
      onChange={onChange}
      options={[
        {value: undefined, label: 'All baristas'},
        ...staff.map(({id, displayName, active}) => ({
          value: id,
          label: displayName,
          detail: active ? undefined : 'Deactivated',
        })),
      ]}
    />
  );
}
