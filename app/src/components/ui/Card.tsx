import {Divider} from '@rneui/themed';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space, themedStyles} from '../../utils/theme';
import {Touchable} from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.surface, styles.padded, style];
  if (onPress)
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={look}
        {...rest}
      />
    );
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={look}
      {...rest}
    />
  );
}

/** A card of `ListRow`s or `SwitchRow`s, with lines between them. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider width={1} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  padded: {padding: space.lg, gap: space.sm},
}));
