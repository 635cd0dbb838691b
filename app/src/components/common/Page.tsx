import type {ReactElement, ReactNode, Ref} from 'react';
import {Platform} from 'react-native';
import {Column} from '../ui/Layout';
import {ScrollArea, type Scrolling} from '../ui/ScrollArea';
import {PageFrame, type PageProps} from './PageFrame';

/** A scrolling page whose children are spaced apart: a detail page with a `title`, a tab without. */
export function Page({
  children,
  scrollRef,
  ...page
}: PageProps & {
  children: ReactNode;
  scrollRef?: Ref<Scrolling>;
}): ReactElement {
  return (
    <PageFrame {...page}>
      {scroll => (
        // Focusable in the browser, so that a page with nothing to tap still scrolls by keyboard.
        <ScrollArea
          ref={scrollRef}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          {...scroll}>
          <Column>{children}</Column>
        </ScrollArea>
      )}
    </PageFrame>
  );
}
