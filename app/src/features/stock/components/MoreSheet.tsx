import type {StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ListRow,
  Sheet,
  type IconAction,
  type IconName,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {space} from '../../../utils/theme';
import {BatchSheet} from '../batches/BatchSheet';

const SCREENS = [
  {label: 'Deliveries', icon: 'local-shipping', route: 'Deliveries'},
  {label: 'Low stock', icon: 'trending-down', route: 'LowStock'},
  {label: 'Counts', icon: 'fact-check', route: 'Counts'},
  {label: 'Report', icon: 'bar-chart', route: 'StockReport'},
  {label: 'Suppliers', icon: 'storefront', route: 'Suppliers'},
  {
    label: 'Import from a spreadsheet',
    icon: 'upload-file',
    route: 'ImportStock',
  },
] as const satisfies {label: string; icon: IconName; route: string}[];

interface Props {
  items: readonly StockItem[];
  onShowArchive: () => void;
  onClose: () => void;
}

/** The rest of the stockroom: its other screens, and a batch of anything that the shop makes. */
export function MoreSheet({
  items,
  onShowArchive,
  onClose,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const [making, setMaking] = useState<StockItem>();
  if (making?.batchRecipe) {
    return (
      <BatchSheet item={making} recipe={making.batchRecipe} onClose={onClose} />
    );
  }
  const archived = items.filter(item => item.archived).length;
  const links: IconAction[] = SCREENS.map(({route, ...link}) => ({
    ...link,
    onPress: () => navigation.navigate(route),
  }));
  if (archived > 0) {
    links.push({
      label: `Archived (${archived})`,
      icon: 'archive',
      onPress: onShowArchive,
    });
  }
  return (
    <Sheet title="Stockroom" onClose={onClose}>
      <View style={styles.rows}>
        {items
          .filter(item => item.batchRecipe && !item.archived)
          .map(item => (
            <ListRow
              key={item.id}
              icon="blender"
              title={`Make ${item.name}`}
              onPress={() => setMaking(item)}
            />
          ))}
        {links.map(({label, icon, onPress}) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -space.lg}});
