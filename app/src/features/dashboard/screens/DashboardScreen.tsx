import type {ReactElement} from 'react';
import {Page, SectionHeading} from '../../../components';

export function DashboardScreen(): ReactElement {
  return (
    <Page>
      <SectionHeading title="Today" />
    </Page>
  );
}
