import {useEffect, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {FieldOrder} from '../ui/FieldOrder';
import {IconButton} from '../ui/IconButton';
import {Row} from '../ui/Layout';
import {ScrollArea, type Scrolling} from '../ui/ScrollArea';
import {Text} from '../ui/Text';
import {Overlays} from './Overlays';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Full height with no scrolling of its own, for a list. */
  tall?: boolean;
  scrollRef?: Ref<Scrolling>;
}

/** A bottom sheet, open for as long as it is rendered. It has the role "dialog". */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  tall,
  scrollRef,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(80);
  const rise = useAnimatedStyle(
    () => ({transform: [{translateY: offset.get()}]}),
    [offset],
  );
  useEffect(() => offset.set(withTiming(0, {duration: 160})), [offset]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + space.xl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            tall && styles.tall,
            {paddingBottom: insets.bottom},
            rise,
          ]}>
          <Row spread style={styles.heading}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <FieldOrder>
            {tall ? (
              children
            ) : (
              <ScrollArea
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollArea>
            )}
          </FieldOrder>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: {flexGrow: 1, flexBasis: 0},
  heading: {paddingLeft: space.lg, padding: space.sm},
  content: {
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    gap: space.md,
  },
}));
