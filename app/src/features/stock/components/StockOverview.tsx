import {sumBy, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Icon,
  Row,
  Text,
  Touchable,
  useFormat,
  type IconName,
} from '../../../components';
import {usePaged} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {radius, size, space, themedStyles} from '../../../utils/theme';
import {ESTIMATED} from '../wording';

const SHORTCUTS = [
  {label: 'Deliveries', icon: 'local-shipping', route: 'Deliveries'},
  {label: 'Low stock', icon: 'trending-down', route: 'LowStock'},
  {label: 'Counts', icon: 'fact-check', route: 'Counts'},
  {label: 'Report', icon: 'bar-chart', route: 'StockReport'},
] as const satisfies {label: string; icon: IconName; route: string}[];

function InventoryButton(): ReactElement {
  const navigation = useAppNavigation();
  const counts = usePaged('listCounts', {lines: false}).data;
  const underWay = counts?.some(count => count.status === 'draft');
  return (
    <Button
      variant="outline"
      label={underWay ? 'Resume inventory' : 'Start inventory'}
      style={layout.grow}
      onPress={() => navigation.navigate('Count')}
    />
  );
}

/** The value of the stock, the ways into its other screens, and the tab's three buttons. */
export function StockOverview({
  items,
}: {
  items: readonly StockItem[];
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const active = items.filter(item => !item.archived);
  const low = active.filter(item => item.low).length;
  const value = format.money(sumBy(items, item => item.value));
  const shelved = sumBy(items, item => (item.archived ? item.value : 0));
  return (
    <>
      <Card>
        <Row spread wrap style={styles.top}>
          <View accessible role="group" aria-label={`Stock value: ${value}`}>
            <Text variant="label" tone="muted">
              Stock value
            </Text>
            <Text variant="figure">{value}</Text>
          </View>
          <Text variant="label" tone="muted">
            {plural(active.length, 'item')}
            {low > 0 && (
              <Text variant="label" bold tone="warning">
                {` · ${format.number(low)} low`}
              </Text>
            )}
          </Text>
        </Row>
        {items.some(item => item.estimated) && (
          <Text variant="caption" tone="muted">
            {ESTIMATED}
          </Text>
        )}
        {shelved !== 0 && (
          <Text variant="caption" tone="muted">
            Includes {format.money(shelved)} in archived items
          </Text>
        )}
        <Row wrap gap="xs">
          {SHORTCUTS.map(({label, icon, route}) => (
            <Touchable
              key={route}
              aria-label={label}
              style={styles.shortcut}
              onPress={() => navigation.navigate(route)}>
              <Icon name={icon} tone="accent" size={22} />
              <Text variant="caption" bold tone="accent">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
      <Row wrap>
        <Button
          variant={items.length > 0 ? 'solid' : 'outline'}
          icon="add"
          label="Register delivery"
          style={layout.whole}
          onPress={() => navigation.navigate('DeliveryForm')}
        />
        {items.length > 0 && (
          <>
            <Button
              variant="outline"
              label="Add item"
              style={layout.grow}
              onPress={() => navigation.navigate('ItemForm')}
            />
            <InventoryButton />
          </>
        )}
      </Row>
    </>
  );
}

const layout = StyleSheet.create({
  whole: {flexBasis: '100%'},
  grow: {flexGrow: 1, maxWidth: '100%'},
});

const useStyles = themedStyles(colors => ({
  top: {alignItems: 'flex-end'},
  shortcut: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
}));
