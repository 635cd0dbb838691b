import {invoiceKey, isSameInvoice, type Delivery} from '@coffee/domain';
import {useFormat} from '../../../components';
import {call, useAll, useOnline, usePaged} from '../../../store';
import {confirm} from '../../../utils/dialog';
import type {DeliveryValues} from './values';

export interface RepeatedInvoice {
  /** From the deliveries on this device, as the number is typed. */
  warning: string | undefined;
  /** Looks through all deliveries where the server can be reached, and asks about a repeat. */
  mayBeSaved: () => Promise<boolean>;
}

export function useRepeatedInvoice(
  values: Pick<DeliveryValues, 'id' | 'supplier' | 'invoiceNumber'>,
  saved: Delivery | undefined,
): RepeatedInvoice {
  const format = useFormat();
  const online = useOnline();
  const {id, supplier, invoiceNumber} = values;
  const isNew =
    invoiceKey(invoiceNumber) !== null &&
    !(saved && isSameInvoice(saved, values));
  const recent = usePaged('listDeliveries', isNew ? {} : null).data ?? [];
  const owed = useAll('listDeliveries', isNew ? {owed: true} : null).data ?? [];

  function warningFrom(deliveries: Delivery[]): string | undefined {
    const twin = deliveries.find(
      one => one.id !== id && isSameInvoice(one, values),
    );
    return (
      twin &&
      `Invoice ${twin.invoiceNumber} from ${twin.supplier} is already registered (${format.day(twin.date)}, ${format.money(twin.total)}).`
    );
  }
  const warning = warningFrom([...recent, ...owed]);

  // A look-up that fails must not stop a delivery from being saved offline.
  const lookUp = (): Promise<string | undefined> =>
    call('listDeliveries', {supplier, invoiceNumber}).then(
      page => warningFrom(page.items),
      () => undefined,
    );

  return {
    warning,
    async mayBeSaved() {
      const message = warning ?? (isNew && online ? await lookUp() : undefined);
      return (
        !message ||
        confirm({
          title: 'Register this invoice again?',
          message,
          confirmLabel: 'Yes, save',
          cancelLabel: 'Let me check',
        })
      );
    },
  };
}
