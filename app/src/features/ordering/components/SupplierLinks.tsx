import {debtsOf, isSameName} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {ListRow, RowGroup, useFormat} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';

const EMAIL = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;
const PHONE = /[+(]?\d[\d ().-]{5,}\d/;

interface Props {
  supplier: string;
  contact: string;
}

/** The ways to reach a supplier, and to what the shop has with them. */
export function SupplierLinks({supplier, contact}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const unpaid = useAll('listDeliveries', {owed: true}).data ?? [];
  const debt = debtsOf(unpaid, format.today).find(one =>
    isSameName(one.supplier, supplier),
  );
  const email = EMAIL.exec(contact)?.[0];
  const phone = PHONE.exec(contact.replace(EMAIL, ''))?.[0];
  return (
    <RowGroup>
      {phone && (
        <ListRow
          icon="call"
          title={`Call ${phone}`}
          onPress={() => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
      )}
      {email && (
        <ListRow
          icon="mail"
          title="Write an e-mail"
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
      )}
      {debt && (
        <ListRow
          icon="payments"
          title="You owe"
          value={format.money(debt.owed)}
          valueTone={debt.overdue > 0 ? 'negative' : undefined}
          valueNote={
            debt.overdue > 0 ? `${format.money(debt.overdue)} overdue` : ''
          }
          onPress={() => navigation.navigate('Deliveries', {view: 'owed'})}
        />
      )}
      <ListRow
        icon="local-shipping"
        title="Deliveries"
        onPress={() => navigation.navigate('Deliveries', {supplier})}
      />
    </RowGroup>
  );
}
