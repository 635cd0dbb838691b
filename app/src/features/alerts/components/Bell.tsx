import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton, Text} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {radius, space, themedStyles} from '../../../utils/theme';
import {useUnread} from '../useUnread';

/** Opens the inbox from a tab's header, and counts what is unread. */
export function Bell(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unread = useUnread();
  return (
    <View>
      <IconButton
        icon="notifications"
        label={unread ? `Alerts, ${unread} unread` : 'Alerts'}
        tone="onHeader"
        onPress={() => navigation.navigate('Alerts')}
      />
      {unread ? (
        <View aria-hidden style={styles.badge}>
          <Text bold variant="caption" tone="card" maxFontSizeMultiplier={1.2}>
            {unread}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.negative,
    pointerEvents: 'none',
  },
}));
