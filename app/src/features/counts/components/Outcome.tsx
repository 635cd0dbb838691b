import {awaitedParts, sameQuantity} from '@coffee/domain';
import type {CountLine, StockItem, Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useFormat} from '../../../components';
import {space, toneOfSign} from '../../../utils/theme';
import {nameList} from '../../stock';
import type {Areas} from '../useAreas';

export function Difference({
  difference,
  value,
  unit,
}: {
  difference: number;
  value: number;
  unit: Unit;
}): ReactElement {
  const format = useFormat();
  const matches = sameQuantity(difference, 0, unit, format.system);
  return (
    <Text
      variant="label"
      bold
      tone={matches ? 'positive' : toneOfSign(difference)}>
      {matches
        ? 'Matches'
        : `${format.signedQuantity(difference, unit)} · ${format.signedMoney(value)}`}
    </Text>
  );
}

/** What was counted in each of an item's areas, if it has several. */
export function Parts({
  line: {parts = []},
  item,
  areas: {nameOf},
}: {
  line: CountLine;
  item: StockItem;
  areas: Areas;
}): ReactElement | null {
  const format = useFormat();
  if (parts.length < 2) return null;
  const outdated = awaitedParts(parts).flatMap(part =>
    part.found ? nameOf(part.areaId) : [],
  );
  return (
    <>
      <Text variant="label" tone="muted">
        {parts
          .map(
            ({areaId, found}) =>
              `${nameOf(areaId)}: ${found ? format.quantity(found.counted, item, found.counted) : 'not counted'}`,
          )
          .join(' · ')}
      </Text>
      {outdated.length > 0 && (
        <Text variant="label" tone="warning">
          {`More came in after the count in ${nameList(outdated)}, so it must be counted again there.`}
        </Text>
      )}
    </>
  );
}

/** What was counted of an item, and how that differs from the books. */
export function Outcome({
  line,
  item: {unit},
  error,
  inAll,
}: {
  line: CountLine | undefined;
  item: StockItem;
  error: string | undefined;
  inAll: boolean;
}): ReactElement | null {
  const format = useFormat();
  const {counted = null, difference = null, value, parts} = line ?? {};
  if (parts && counted === null && !error) return null;
  return (
    <View style={styles.outcome}>
      <Text variant="label" tone={error ? 'negative' : 'muted'}>
        {error ??
          (counted === null
            ? 'Not counted'
            : `Counted ${format.exactQuantity(counted, unit)}${inAll ? ' in all' : ''}`)}
      </Text>
      {difference !== null && (
        <Difference {...{difference, unit}} value={value ?? 0} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
