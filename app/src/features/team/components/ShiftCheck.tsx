import type {Shift} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Notice, RowGroup, SwitchRow} from '../../../components';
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
      {action.error ? (
        <Notice
          tone="negative"
          message={action.error}
          action={{label: 'Retry', onPress: action.retry}}
        />
      ) : null}
    </>
  );
}
