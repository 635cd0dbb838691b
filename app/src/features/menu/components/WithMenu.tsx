import type {ReactElement} from 'react';
import {LoadState, Page, type Loadable} from '../../../components';
import {useMenu, type Menu} from '../useMenu';

interface Props {
  title: string;
  /** The record being edited, to wait for as well. */
  record?: Loadable<unknown>;
  children: (menu: Menu) => ReactElement;
}

/** Shows a page once the menu has loaded. */
export function WithMenu({title, record, children}: Props): ReactElement {
  const menu = useMenu();
  const awaited = record && !record.data ? record : menu;
  if (menu.data && awaited.data) return children(menu.data);
  return (
    <Page title={title}>
      <LoadState query={awaited}>{() => null}</LoadState>
    </Page>
  );
}
