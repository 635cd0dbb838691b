import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {inform} from '../../utils/dialog';
import {messageOf} from '../../utils/errors';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {dismissToast, useToast} from '../../utils/toast';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const shown = useToast(state => state.current);
  const lift = useToast(state => (state.above ? size.addButton + space.sm : 0));

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(dismissToast, shown.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const {message, action} = shown;

  async function act(): Promise<void> {
    dismissToast();
    try {
      await action?.onPress();
    } catch (error) {
      await inform('That did not work', messageOf(error));
    }
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.place, {bottom: bottom + size.tabBar + space.xl + lift}]}>
      <View
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        style={styles.toast}>
        <Text
          variant="label"
          tone="card"
          onPress={dismissToast}
          style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text bold tone="card" style={styles.actionText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: size.content - 2 * space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: {flex: 1, paddingVertical: space.md},
  action: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
  },
  actionText: {textDecorationLine: 'underline'},
}));
