import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {HostInstance, ScrollViewProps} from 'react-native';
import {space} from '../../utils/theme';

export interface Scrolling {
  /** Scrolls to the topmost of these views, unless it is in sight already. */
  revealFirst: (views: View[]) => Promise<void>;
}

const spanOf = (view: HostInstance): Promise<{top: number; bottom: number}> =>
  new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({top, bottom: top + height}),
    ),
  );

export function ScrollArea({
  ref,
  children,
  ...rest
}: ScrollViewProps & {ref?: Ref<Scrolling>}): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      async revealFirst(views) {
        const frame = scroll.current?.getNativeScrollRef();
        if (!frame || !origin.current || views.length === 0) return;
        const [sight, start, ...spans] = await Promise.all([
          spanOf(frame),
          spanOf(origin.current),
          ...views.map(spanOf),
        ]);
        const first = spans.reduce((a, b) => (b.top < a.top ? b : a));
        if (first.top >= sight.top && first.bottom <= sight.bottom) return;
        const y = Math.max(0, first.top - start.top - space.lg);
        scroll.current?.scrollTo({y});
      },
    }),
    [],
  );
  return (
    <ScrollView ref={scroll} {...rest}>
      <View ref={origin} collapsable={false} style={styles.origin} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({origin: {position: 'absolute', top: 0}});
