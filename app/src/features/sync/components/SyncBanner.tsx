import {useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {Icon, Text, Touchable, type IconName} from '../../../components';
import {useOnline, useOptionalShop, useWaitingEdits} from '../../../store';
import {useLastUpdated} from '../../../store/lastUpdated';
import {useWorkspace} from '../../../store/session';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {size, space, themedStyles, useColors} from '../../../utils/theme';
import type {Tone} from '../../../utils/theme';

/** An edit that the server takes within this time is not worth a banner. */
const PATIENCE = 3000;

interface Message {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  /** Whether a tap leads to the waiting edits. */
  opens: boolean;
}

const edits = (count: number): string => plural(count, 'edit');

function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setLasted(condition),
      condition ? PATIENCE : 0,
    );
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

function useMessage(): Message | undefined {
  const online = useOnline();
  const updated = useLastUpdated(!online);
  const all = useWaitingEdits();
  const trouble = useStore(useWorkspace().outbox.state, state => state.trouble);
  const listed = useRoute().name === 'WaitingEdits';
  const inShop = useOptionalShop() !== undefined;
  const opens = all.length > 0 && inShop && !listed;
  const stuck = all.filter(edit => edit.problem).length;
  const unsent = all.length - stuck;
  const slow = useLasting(unsent > 0);
  const attention =
    stuck > 0 ? `${edits(stuck)} need${stuck === 1 ? 's' : ''} attention` : '';
  const waiting = unsent > 0 ? `${edits(unsent)} waiting` : '';
  if (!online) {
    return {
      title: updated ? `Offline – last updated ${updated}` : 'Offline',
      detail: [waiting, attention].filter(Boolean).join(', '),
      icon: 'cloud-off',
      tone: 'warning',
      opens,
    };
  }
  if (trouble && waiting) {
    const title = `${waiting}: this device cannot save`;
    return {
      title,
      detail: trouble,
      icon: 'sd-storage',
      tone: 'negative',
      opens,
    };
  }
  if (listed) return undefined;
  if (attention) {
    return {
      title: attention,
      detail: waiting,
      icon: 'error-outline',
      tone: 'negative',
      opens,
    };
  }
  if (!slow) return undefined;
  return {
    title: `Sending ${edits(unsent)}`,
    icon: 'sync',
    tone: 'accent',
    opens,
  };
}

function Strip({title, detail, icon, tone, opens}: Message): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const content = (
    <>
      <Icon name={icon} tone={tone} size={20} />
      <View role="status" style={styles.words}>
        <Text variant="label" bold tone={tone} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        ) : null}
      </View>
      {opens && <Icon name="chevron-right" tone={tone} size={20} />}
    </>
  );
  if (!opens) return <View style={styles.strip}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, detail].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('WaitingEdits', undefined, {pop: true})
      }
      style={styles.strip}>
      {content}
    </Touchable>
  );
}

/** Slides out under the header while the server is away or edits are waiting. */
export function SyncBanner(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const message = useMessage();
  const [measured, setMeasured] = useState<number>(size.target);
  const height = message ? measured : 0;
  const slide = useAnimatedStyle(
    () => ({height: withTiming(height, {duration: 200})}),
    [height],
  );
  const backgroundColor = colors[`${message?.tone ?? 'muted'}Soft`];
  return (
    <Animated.View style={[styles.window, {backgroundColor}, slide]}>
      {message && (
        <View
          role="region"
          aria-label="Connection"
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 && setMeasured(layout.height)
          }
          style={styles.slider}>
          <Strip {...message} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(() => ({
  window: {overflow: 'hidden'},
  slider: {position: 'absolute', left: 0, right: 0, bottom: 0},
  strip: {
    minHeight: size.target,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: {flex: 1},
}));
