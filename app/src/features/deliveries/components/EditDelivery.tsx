import type {Delivery} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Notice, useFormat} from '../../../components';
import {useRead, type Marked} from '../../../store';
import {sameValue} from '../../../utils/sameValue';
import {savedValues, type Known} from '../form/values';
import {useEditable} from '../useEditable';
import {WINDOW_CLOSED} from '../wording';
import {DeliveryEditor} from './DeliveryEditor';

export function EditDelivery({
  opened,
  known,
}: {
  opened: Marked<Delivery>;
  known: Known;
}): ReactElement {
  const format = useFormat();
  // An open form stays open, even if its delivery is deleted on another phone.
  const current = useRead('getDelivery', {id: opened.id}).data ?? opened;
  const [initial] = useState(() => savedValues(opened, known, format));
  const [values, setValues] = useState(initial);
  const closed = !useEditable(current) && !current.waiting;
  return (
    <DeliveryEditor
      values={values}
      onChange={changes => setValues(old => ({...old, ...changes}))}
      known={known}
      editing={{opened, current}}
      dirty={!sameValue(values, initial)}
      notice={closed && <Notice tone="warning" message={WINDOW_CLOSED} />}
    />
  );
}
