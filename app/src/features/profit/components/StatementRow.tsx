import type {ProfitReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable, useFormat} from '../../../components';
import {space} from '../../../utils/theme';
import {shareOfSales, type Line} from '../lines';

/** A period in the statement. Its report is missing until it has loaded. */
export interface StatementColumn {
  name: string;
  report: ProfitReport | undefined;
}

export function StatementHead({
  columns,
}: {
  columns: StatementColumn[];
}): ReactElement {
  return (
    <View aria-hidden style={[styles.cells, styles.head]}>
      {columns.map(({name}) => (
        <View key={name} style={styles.name}>
          <Text variant="caption" tone="muted" align="right">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  line: Line;
  columns: StatementColumn[];
  isPart?: boolean;
}

/** A line's amount and share in each period, with its parts beneath. */
export function StatementRow({line, columns, isPart}: Props): ReactElement {
  const format = useFormat();
  const cells = columns.map(({name, report}) => ({
    name,
    amount: format.money(report ? line.amountIn(report) : null),
    share: report && shareOfSales(line.amountIn(report), report, format),
  }));
  const spoken = cells.map(
    ({name, amount, share}, index) =>
      `${index ? name : line.label}: ${amount}${share ? `, ${share}` : ''}`,
  );
  return (
    <>
      <Touchable
        aria-label={spoken.join('. ')}
        onPress={line.open}
        style={styles.row}>
        <View style={styles.content}>
          <Text
            variant="label"
            bold={!isPart}
            style={[styles.label, isPart && styles.part]}>
            {line.label}
          </Text>
          <View style={styles.cells}>
            {cells.map(({name, amount, share}, index) => (
              <View key={name} style={styles.cell}>
                <Text
                  variant="label"
                  align="right"
                  bold={!isPart && !index}
                  tone={index ? 'muted' : 'text'}>
                  {amount}
                </Text>
                {share ? (
                  <Text variant="caption" tone="muted" align="right">
                    {share}
                  </Text>
                ) : null}
              </View>
            ))}
          </View>
        </View>
        <Icon name="chevron-right" size={CHEVRON} />
      </Touchable>
      {line.parts?.map((part, index) => (
        <StatementRow isPart key={index} line={part} columns={columns} />
      ))}
    </>
  );
}

const CHEVRON = 18;
const CELL = 80;

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  // Figures too wide for their place move under the label.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  label: {flexGrow: 1, flexBasis: 72, maxWidth: '100%', paddingRight: space.xs},
  part: {paddingLeft: space.sm},
  cells: {
    flexDirection: 'row',
    columnGap: space.sm,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  cell: {minWidth: CELL, maxWidth: '100%'},
  head: {
    paddingVertical: space.sm,
    paddingRight: CHEVRON + space.xs,
    alignItems: 'flex-end',
  },
  name: {width: CELL},
});
