import type {Shift} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ActionError, RowGroup, SwitchRow} from '../../../components';
import {useSave} from '../../../store';
import {useAction} from '../../../utils/useAction';

export function ShiftCheck({shift}: {shift: Shift}): ReactElement {
  const save = useSave();
  const action = useAction();
  return (
    <>
      <RowGroup>
        <SwitchRow
          label="I have checked this shift"
          value={shift.checked}
          onChange={checked =>
            action.run(() => save('updateShift', {checked}, shift))
          }
        />
      </RowGroup>
      <ActionError action={action} />
    </>
  );
}
