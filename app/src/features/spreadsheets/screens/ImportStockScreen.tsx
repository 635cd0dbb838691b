import {SHEET_LIMITS} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Card,
  ListRow,
  Page,
  RowGroup,
  SaveBar,
  SectionHeading,
  Text,
} from '../../../components';
import {plural} from '../../../utils/plural';
import {useAction} from '../../../utils/useAction';
import {EarlierImports} from '../components/EarlierImports';
import {ImportPreview} from '../components/ImportPreview';
import {pickSheet} from '../files/pickSheet';
import {openUpload, type Opened} from '../useImport';

export function ImportStockScreen(): ReactElement {
  const [opened, setOpened] = useState<Opened>();
  const action = useAction();

  async function chooseFile(): Promise<void> {
    const upload = await pickSheet();
    if (upload) setOpened(await openUpload(upload));
  }

  if (opened) {
    return (
      <ImportPreview
        key={opened.file.worksheet}
        opened={opened}
        onReopened={setOpened}
        onClose={() => setOpened(undefined)}
      />
    );
  }
  return (
    <Page
      title="Import stock"
      footer={
        <SaveBar action={action} saveLabel="Choose file" onSave={chooseFile} />
      }>
      <Card>
        <Text variant="title" bold>
          Bring in your stock list
        </Text>
        <Text tone="muted">
          Choose a CSV or Excel (.xlsx) file of up to{' '}
          {plural(SHEET_LIMITS.rows, 'row')}. You check every item before it is
          added, and no expense is booked.
        </Text>
      </Card>
      <EarlierImports />
      <SectionHeading title="Files that work" />
      <RowGroup>
        <ListRow
          icon="table-chart"
          title="Your own sheet"
          subtitle="A row for each item, with its name and any of unit, stock, minimum and cost. Cases, bags and other packs are fine"
        />
        <ListRow
          icon="point-of-sale"
          title="Loyverse or Square"
          subtitle="Their item export, as it is"
        />
        <ListRow
          icon="storefront"
          title="Another of your shops"
          subtitle="Its stock balances, from Export in Settings"
        />
      </RowGroup>
    </Page>
  );
}
