import {
  creditedOn,
  debtsOf,
  owedOn,
  sumBy,
  type Delivery,
} from '@coffee/domain';
import {Fragment, type ReactElement} from 'react';
import {
  ActionError,
  Button,
  EmptyState,
  FigureCard,
  FigureGrid,
  ListRow,
  RowGroup,
  SectionHeading,
  useFormat,
  WaitingChip,
} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useMarkPaid} from '../useMarkPaid';
import {DueChip} from './DueChip';

/** What is owed to whom, overdue first. */
export function Owed({
  deliveries,
}: {
  deliveries: readonly Marked<Delivery>[];
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {action, markPaid} = useMarkPaid();
  const debts = debtsOf(deliveries, format.today);

  function row(one: Marked<Delivery>): ReactElement {
    const credited = creditedOn(one);
    const owed = format.money(owedOn(one));
    const invoice = [one.invoiceNumber, format.day(one.date)]
      .filter(Boolean)
      .join(' · ');
    return (
      <ListRow
        key={one.id}
        title={owed}
        subtitle={
          credited > 0
            ? `${invoice} · after ${format.money(credited)} credit`
            : invoice
        }
        onPress={() => navigation.navigate('DeliveryDetail', {id: one.id})}
        trailing={
          <Button
            variant="plain"
            label="Mark paid"
            accessibilityLabel={`Mark paid: ${one.supplier}, ${owed}`}
            disabled={action.busy}
            onPress={() => markPaid([one])}
          />
        }>
        <DueChip delivery={one} />
        {one.waiting && <WaitingChip />}
      </ListRow>
    );
  }

  return (
    <>
      <ActionError action={action} />
      {debts.length === 0 ? (
        <EmptyState
          icon="check-circle"
          title="Nothing is owed"
          message="A delivery with “Pay later” on waits here until you mark it paid."
        />
      ) : (
        <FigureGrid>
          <FigureCard
            label="Owed"
            value={format.money(sumBy(debts, debt => debt.owed))}
          />
          <FigureCard
            label="Overdue"
            value={format.money(sumBy(debts, debt => debt.overdue))}
          />
        </FigureGrid>
      )}
      {debts.map(({supplier, owed, deliveries: own}) => (
        <Fragment key={supplier}>
          <SectionHeading title={`${supplier} · ${format.money(owed)}`} />
          <RowGroup>
            {own.map(row)}
            {own.length > 1 && (
              <Button
                variant="plain"
                label={`Mark all ${own.length} paid`}
                accessibilityLabel={`Mark all ${own.length} paid: ${supplier}`}
                disabled={action.busy}
                onPress={() => markPaid(own)}
              />
            )}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
