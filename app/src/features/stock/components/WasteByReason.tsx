import type {StockReport} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Card,
  HorizontalBars,
  KeyValue,
  SectionHeading,
  Sheet,
  useFormat,
} from '../../../components';
import {reasonLabel} from '../wording';

/** A bar for each reason, which opens the items behind it. */
export function WasteByReason({report}: {report: StockReport}): ReactElement {
  const format = useFormat();
  const [opened, setOpened] = useState<string>();
  const shares = report.items
    .flatMap(item =>
      item.waste
        .filter(({reason}) => reason === opened)
        .map(share => ({...item, ...share})),
    )
    .sort((a, b) => b.value - a.value);
  return (
    <>
      <SectionHeading title="Waste by reason" />
      <Card>
        <HorizontalBars
          bars={report.waste.map(({reason, value}) => ({
            label: reasonLabel(reason),
            value,
            text: format.money(value),
            onPress: () => setOpened(reason),
          }))}
        />
      </Card>
      {opened !== undefined && (
        <Sheet title={reasonLabel(opened)} onClose={() => setOpened(undefined)}>
          {shares.map(({itemId, name, unit, qty, value}) => (
            <KeyValue
              key={itemId}
              label={`${name} (${format.quantity(qty, unit)})`}
              value={format.money(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
