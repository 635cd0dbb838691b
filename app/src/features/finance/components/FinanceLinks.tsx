import {addDays, type Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Text,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {space} from '../../../utils/theme';

const REPORTS = [
  {screen: 'Profit', label: 'Profit', icon: 'savings'},
  {screen: 'ProductMix', label: 'Products', icon: 'leaderboard'},
  {screen: 'Orders', label: 'Orders', icon: 'local-cafe'},
  {screen: 'Export', label: 'Export', icon: 'file-download'},
] as const;

/** The other views of a period. */
export function ReportLinks({period}: {period: Period}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      {REPORTS.map(({screen, label, icon}) => (
        <Card
          key={screen}
          accessibilityLabel={label}
          style={styles.link}
          onPress={() => navigation.navigate(screen, period)}>
          <Icon name={icon} tone="accent" size={20} />
          <Text variant="caption" bold>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

/** Leads to the expenses dated after today, where the period's arrows do not go. */
export function ExpensesAhead(): ReactElement | null {
  const navigation = useAppNavigation();
  const ahead = {type: 'expense', from: addDays(useFormat().today, 1)} as const;
  const count = useAll('listTransactions', ahead).data?.length;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon="event"
        iconTone="warning"
        title={`${plural(count, 'expense')} dated ahead`}
        onPress={() => navigation.navigate('Transactions', ahead)}
      />
    </RowGroup>
  );
}

export function SeriesLink(): ReactElement | null {
  const navigation = useAppNavigation();
  const count = useAll('listSeries').data?.length;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        title={plural(count, 'repeating expense')}
        onPress={() => navigation.navigate('SeriesList')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
});
