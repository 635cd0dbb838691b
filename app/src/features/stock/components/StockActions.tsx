import type {StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Icon, Row, Text, Touchable, type IconAction} from '../../../components';
import {usePaged} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {radius, size, space, themedStyles} from '../../../utils/theme';
import {MoreSheet} from './MoreSheet';

function Tile({
  icon,
  label,
  onPress,
  main,
}: IconAction & {main?: boolean}): ReactElement {
  const styles = useStyles();
  const tone = main ? 'onAccent' : 'accent';
  return (
    <Touchable
      once
      aria-label={label}
      style={[styles.tile, main && styles.main]}
      onPress={() => onPress()}>
      <Icon name={icon} tone={tone} size={22} />
      <Text variant="caption" bold tone={tone} align="center">
        {label.replace(' ', '\n')}
      </Text>
    </Touchable>
  );
}

/** The stockroom's daily jobs in one row, and the way to the rest. */
export function StockActions({
  items,
  onShowArchive,
}: {
  items: readonly StockItem[];
  onShowArchive: () => void;
}): ReactElement {
  const [more, setMore] = useState(false);
  const {navigate} = useAppNavigation();
  const counts = usePaged('listCounts', {lines: false}).data;
  const underWay = counts?.some(count => count.status === 'draft');
  return (
    <Row wrap gap="xs">
      <Tile
        main={items.length > 0}
        icon="local-shipping"
        label="Register delivery"
        onPress={() => navigate('DeliveryForm')}
      />
      {items.length > 0 && (
        <>
          <Tile
            icon="fact-check"
            label={underWay ? 'Resume inventory' : 'Start inventory'}
            onPress={() => navigate('Count')}
          />
          <Tile
            icon="delete-outline"
            label="Waste"
            onPress={() => navigate('Waste')}
          />
          <Tile
            icon="shopping-cart"
            label="Order"
            onPress={() => navigate('Ordering')}
          />
        </>
      )}
      <Tile icon="more-horiz" label="More" onPress={() => setMore(true)} />
      {more && (
        <MoreSheet {...{items, onShowArchive}} onClose={() => setMore(false)} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: size.target,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.xs + 2,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
  main: {backgroundColor: colors.accent},
}));
