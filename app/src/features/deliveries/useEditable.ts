import {canEditDelivery, type Delivery} from '@coffee/domain';
import {useEffect, useState} from 'react';
import {useShop} from '../../store';

const CHECK_EVERY = 15_000;

/** Whether the edit window is open. It also closes on a screen left open with no network. */
export function useEditable({editable, createdAt}: Delivery): boolean {
  const {now} = useShop();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), CHECK_EVERY);
    return () => clearInterval(timer);
  }, [now]);
  return editable && canEditDelivery(Date.parse(createdAt), time);
}
