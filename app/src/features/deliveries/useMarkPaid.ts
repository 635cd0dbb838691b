import type {Delivery} from '@coffee/domain';
import {useSave, useShop} from '../../store';
import {plural} from '../../utils/plural';
import {toast} from '../../utils/toast';
import {useAction, type Action} from '../../utils/useAction';

interface Paying {
  action: Action;
  markPaid: (deliveries: readonly Delivery[]) => Promise<void>;
  markUnpaid: (deliveries: readonly Delivery[]) => Promise<void>;
}

export function useMarkPaid(): Paying {
  const {today} = useShop();
  const save = useSave();
  const action = useAction();

  async function set(
    paidDate: string | null,
    deliveries: readonly Delivery[],
  ): Promise<Delivery[]> {
    const changed: Delivery[] = [];
    for (const one of deliveries) {
      const {reply} = await save('updateInvoice', {paidDate}, one);
      changed.push(reply ?? {...one, paidDate});
    }
    return changed;
  }

  return {
    action,
    markUnpaid: deliveries => action.run(() => set(null, deliveries)),
    markPaid: deliveries =>
      action.run(async () => {
        const paid = await set(today, deliveries);
        toast(`${plural(paid.length, 'invoice')} marked paid`, {
          label: 'Undo',
          onPress: () => set(null, paid),
        });
      }),
  };
}
