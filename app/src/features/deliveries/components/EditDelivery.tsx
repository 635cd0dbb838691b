import type {Delivery} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Notice, useFormat} from '../../../components';
import type {Marked} from '../../../store';
import {sameValue} from '../../../utils/sameValue';
import {savedValues, type Known} from '../form/values';
import {useEditable} from '../useEditable';
import {WINDOW_CLOSED} from '../wording';
import {DeliveryEditor} from './DeliveryEditor';

export function EditDelivery({
  delivery,
  known,
}: {
  delivery: Marked<Delivery>;
  known: Known;
}): ReactElement {
  const format = useFormat();
  const [opened] = useState(delivery);
  const [initial] = useState(() => savedValues(delivery, known, format));
  const [values, setValues] = useState(initial);
  const closed = !useEditable(delivery) && !delivery.waiting;
  return (
    <DeliveryEditor
      values={values}
      onChange={changes => setValues(old => ({...old, ...changes}))}
      known={known}
      editing={{opened, current: delivery}}
      dirty={!sameValue(values, initial)}
      notice={closed && <Notice tone="warning" message={WINDOW_CLOSED} />}
    />
  );
}
