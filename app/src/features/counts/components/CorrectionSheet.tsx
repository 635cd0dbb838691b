import {addQuantities, figuresOf, mendedLines, settledBy} from '@coffee/domain';
import type {CountLine, Count, StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Column,
  FormSheet,
  KeyValue,
  Notice,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {toast} from '../../../utils/toast';
import {whyBalanceStays} from '../../stock';
import {entryFor, type Tally} from '../entries';
import type {Moment} from '../recount';
import {slotsOf, textIn, textsFor, type Texts} from '../slots';
import {useAreas} from '../useAreas';
import {Outcome, Parts} from './Outcome';
import {SlotField} from './SlotField';

/** A line of a finished count, as it was when the owner chose to correct it. */
export interface Correction {
  count: Count;
  line: CountLine;
  item: StockItem;
  moment: Moment;
}

type Figure = Tally & {areaId?: string; was: number | null};

export function CorrectionSheet({
  count,
  line,
  item,
  moment,
  onClose,
}: Correction & {onClose: () => void}): ReactElement {
  const format = useFormat();
  const {system} = format;
  const save = useSave();
  const areas = useAreas();
  const {keepers, nameOf} = areas;
  const [figures, setFigures] = useState(() =>
    figuresOf(line).map(({areaId, counted}): Figure => ({
      areaId,
      counted,
      was: counted,
      texts: counted === null ? {} : textsFor(counted, item, system),
    })),
  );
  const error = figures.find(figure => figure.error)?.error;
  const lines = figures.flatMap(({areaId, counted, was}) =>
    counted === was ? [] : {itemId: item.id, areaId, counted},
  );
  const [mended = line] = mendedLines(
    {...count, lines: [line]},
    lines,
    () => item.avgCost,
  );
  const settler = settledBy(item, Date.parse(moment.countedAt));
  const balance = addQuantities(
    item.balance,
    mended.difference ?? 0,
    -(line.difference ?? 0),
  );
  const byArea = figures.length > 1;
  const inAll =
    byArea || (!line.parts && (keepers.get(item.id)?.length ?? 0) > 1);

  const retyped = (figure: Figure, texts: Texts): Figure => ({
    ...figure,
    ...entryFor(item, texts, moment, system),
  });

  async function correct(): Promise<void> {
    if (error) return;
    if (lines.length > 0) {
      await save('correctCount', {lines}, count);
      toast(`Count of ${item.name} corrected`);
    }
    onClose();
  }

  return (
    <FormSheet
      title={`Correct ${item.name}`}
      dirty={lines.length > 0 || !!error}
      onSave={correct}
      onClose={onClose}>
      <Text variant="label" tone="muted">
        {`What was ${inAll ? 'in all its areas' : 'on the shelf'} at the count (${format.dayTime(moment.countedAt)}). The books expected ${format.exactQuantity(mended.expected, item.unit)}.`}
      </Text>
      {figures.map(figure => (
        <Column key={figure.areaId ?? ''} gap="xs">
          {byArea && (
            <Text variant="label" bold>
              {nameOf(figure.areaId)}
            </Text>
          )}
          <Row wrap>
            {slotsOf(item, figure.texts, system).map(
              ({slot, name, qty, isPack}) => (
                <SlotField
                  key={slot}
                  name={
                    byArea
                      ? `${item.name} in ${nameOf(figure.areaId)}`
                      : item.name
                  }
                  measure={name}
                  size={
                    isPack ? format.exactQuantity(qty, item.unit) : undefined
                  }
                  value={textIn(figure.texts, slot)}
                  aria-invalid={!!figure.error}
                  onChange={text => {
                    const next = retyped(figure, {
                      ...figure.texts,
                      [slot]: text,
                    });
                    setFigures(
                      figures.map(one => (one === figure ? next : one)),
                    );
                  }}
                />
              ),
            )}
          </Row>
        </Column>
      ))}
      {mended.counted === null && <Parts line={mended} {...{item, areas}} />}
      <Outcome line={mended} {...{item, error, inAll}} />
      {settler ? (
        <Notice message={whyBalanceStays(settler, [item])} />
      ) : (
        <KeyValue
          label="New balance"
          value={error ? '—' : format.quantity(balance, item.unit)}
        />
      )}
      {mended.counted !== null && line.counted !== null && (
        <Button
          variant="plain"
          label="Mark as not counted"
          onPress={() => setFigures(figures.map(one => retyped(one, {})))}
        />
      )}
    </FormSheet>
  );
}
