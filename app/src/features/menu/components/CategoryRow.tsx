import type {MenuCategory} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Platform, Pressable, View, type ViewStyle} from 'react-native';
import {Fill, Icon, ListRow, WaitingChip} from '../../../components';
import type {Marked} from '../../../store';
import {plural} from '../../../utils/plural';
import {radius, size, space, themedStyles} from '../../../utils/theme';

interface Props {
  category: Marked<MenuCategory>;
  productCount: number;
  lifted: boolean;
  onDrag: () => void;
  onPress: () => void;
}

// Without it, a browser scrolls the page instead of dragging the row.
const noScroll = Platform.OS === 'web' && ({touchAction: 'none'} as ViewStyle);

export function CategoryRow({
  category,
  productCount,
  lifted,
  onDrag,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      {/* Those who cannot drag have Move up and Move down among the row's choices. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`Drag ${category.name}`}
        onPressIn={onDrag}
        style={[styles.handle, noScroll]}>
        <Icon name="drag-indicator" />
      </Pressable>
      <Fill style={styles.body}>
        <ListRow
          title={category.name}
          subtitle={plural(productCount, 'product')}
          onPress={onPress}>
          {category.waiting && <WaitingChip />}
        </ListRow>
      </Fill>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    marginBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  lifted: {boxShadow: `0 4px 16px ${colors.strongShadow}`},
  handle: {
    zIndex: 1,
    width: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {marginLeft: -space.lg},
}));
