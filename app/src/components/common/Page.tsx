import type {ReactElement, ReactNode} from 'react';
import {Platform, ScrollView} from 'react-native';
import {Column} from '../ui/Layout';
import {PageFrame, type PageProps} from './PageFrame';

/** A scrolling page whose children are spaced apart: a detail page with a `title`, a tab without. */
export function Page({
  children,
  ...page
}: PageProps & {children: ReactNode}): ReactElement {
  return (
    <PageFrame {...page}>
      {scroll => (
        // Focusable in the browser, so that a page with nothing to tap still scrolls by keyboard.
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          {...scroll}>
          <Column>{children}</Column>
        </ScrollView>
      )}
    </PageFrame>
  );
}
