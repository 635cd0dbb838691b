import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../utils/navigation';
import {size, space, themedStyles} from '../../utils/theme';
import {Icon} from '../ui/Icon';
import {IconButton, type IconAction} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** What headers show: on a tab the shop's name and the bell, and a banner under each. */
export const HeaderContent = createContext<{
  shopName?: string;
  bell?: ReactNode;
  banner?: ReactNode;
}>({});

interface Props {
  /** Without one, this is a tab's header, with the shop's name and Settings. */
  title?: string;
  actions: IconAction[];
  backDisabled?: boolean;
}

export function Header({title, actions, backDisabled}: Props): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const {shopName = '', bell, banner} = useContext(HeaderContent);
  const buttons = actions.map(action => (
    <IconButton key={action.label} tone="onHeader" {...action} />
  ));
  return (
    <>
      <View role="banner" style={[styles.header, {paddingTop: top}]}>
        {title === undefined ? (
          <View style={styles.bar}>
            <Touchable
              aria-label={`${shopName}, switch shop`}
              onPress={() => navigation.navigate('ShopPicker')}
              style={styles.shop}>
              <Text
                variant="title"
                tone="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}>
                {shopName}
              </Text>
              <Icon name="expand-more" tone="onHeader" />
            </Touchable>
            <View style={[styles.side, styles.end]}>
              {buttons}
              {bell}
              <IconButton
                icon="settings"
                label="Settings"
                tone="onHeader"
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
          </View>
        ) : (
          <View style={styles.bar}>
            <View style={[styles.side, styles.balanced]}>
              {navigation.canGoBack() && (
                <IconButton
                  icon="arrow-back-ios-new"
                  label="Back"
                  tone="onHeader"
                  disabled={backDisabled}
                  onPress={() => navigation.goBack()}
                />
              )}
            </View>
            <Text
              variant="title"
              tone="onHeader"
              align="center"
              role="heading"
              numberOfLines={2}
              style={styles.title}
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <View
              style={[
                styles.side,
                styles.balanced,
                styles.end,
                {minWidth: size.target * Math.max(1, actions.length)},
              ]}>
              {buttons}
            </View>
          </View>
        )}
      </View>
      {banner}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  header: {backgroundColor: colors.header, zIndex: 1},
  bar: {
    minHeight: size.header,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  shop: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
  },
  title: {minWidth: 0},
  side: {flexGrow: 1, minWidth: size.target, flexDirection: 'row'},
  balanced: {flexBasis: 0},
  end: {justifyContent: 'flex-end'},
}));
