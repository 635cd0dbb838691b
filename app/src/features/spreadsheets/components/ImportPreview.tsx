import {columnName, FIELD_LABELS, IMPORT_FIELDS, sumBy} from '@coffee/domain';
import {usePreventRemove} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {
  confirmDiscard,
  FigureCard,
  FigureGrid,
  ListPage,
  ListRow,
  Notice,
  RowGroup,
  SaveBar,
  useFormat,
} from '../../../components';
import {call} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {useHoldScreen} from '../../../utils/useHoldScreen';
import {linesOf, type Group} from '../lines';
import {undoImport} from '../undoImport';
import {openUpload, useImport, type Opened} from '../useImport';
import {ColumnsSheet} from './ColumnsSheet';
import {LineRow} from './LineRow';
import {QuestionCard} from './QuestionCard';
import {RowSheet} from './RowSheet';

interface Props {
  opened: Opened;
  onReopened: (opened: Opened) => void;
  onClose: () => void;
}

const GROUPS: Record<Group, string> = {
  waiting: 'Waiting for your answer',
  blocked: 'Needs fixing',
  check: 'Worth a look',
  ready: 'Ready',
  skipped: 'Left out',
};

const LOADED = {
  data: true,
  isPending: false,
  error: null,
  refetch: (): void => undefined,
};

export function ImportPreview({
  opened: {upload, file},
  onReopened,
  onClose,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const action = useAction();
  const sheet = useImport(file);
  const {preview, answers, touched} = sheet;
  const [choosing, setChoosing] = useState(false);
  const [editing, setEditing] = useState<number>();
  useHoldScreen({busy: action.busy, dirty: touched});
  usePreventRemove(touched, async ({data}) => {
    if (action.isRunning() || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  const {columns, question} = preview;
  const lines = useMemo(
    () => (preview.columns.name ? linesOf(preview) : []),
    [preview],
  );
  const countOf = (group: Group): number =>
    sumBy(lines, line => Number(line.group === group));
  const titles = Object.fromEntries(
    Object.entries(GROUPS).map(([group, title]) => [
      group,
      `${title} (${format.number(countOf(group as Group))})`,
    ]),
  );
  const fresh = preview.rows.filter(row => !row.exists);
  const [dearest] = [...fresh].sort((a, b) => b.value - a.value);
  const summary =
    plural(fresh.length, 'new item') +
    (fresh.length > 1 && dearest?.value
      ? `. Worth most: ${dearest.name}, ${format.money(dearest.value)}`
      : '');
  const saveLabel =
    fresh.length > 0
      ? `Import ${plural(fresh.length, 'item')}`
      : 'Nothing new to import';
  const entry = sheet.entries.find(({row}) => row === editing);
  const mapping = IMPORT_FIELDS.filter(field => columns[field]).map(field => {
    const [label, heading] = [
      FIELD_LABELS[field],
      columnName(preview, columns[field]),
    ];
    return label === heading ? label : `${label}: ${heading}`;
  });

  async function save(): Promise<void> {
    const blocked = countOf('blocked');
    const goAhead =
      blocked === 0 ||
      (await confirm({
        title: `Leave out ${plural(blocked, 'row')}?`,
        message:
          'Rows that need fixing are not imported. You can import the file again later: nothing is doubled.',
        confirmLabel: 'Import the rest',
        cancelLabel: 'Go back',
      }));
    if (!goAhead) return;
    const {created, importId} = await call('confirmStockImport', {
      rows: preview.rows,
      fileName: upload.name,
    });
    if (importId) {
      const undo = {label: 'Undo', onPress: () => undoImport(importId)};
      toast(`Imported ${plural(created, 'item')}`, undo);
    } else {
      toast('These items are already in your stock list');
    }
    navigation.popTo('Tabs', {screen: 'Stock'});
  }

  async function chooseAnother(): Promise<void> {
    if (!touched || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <ListPage
        title="Import stock"
        backDisabled={action.busy}
        onRefresh={undefined}
        actions={[
          {
            icon: 'folder-open',
            label: 'Choose another file',
            onPress: chooseAnother,
            disabled: action.busy,
          },
        ]}
        query={LOADED}
        items={lines}
        keyOf={line => String(line.row)}
        sectionOf={line => titles[line.group] ?? ''}
        renderItem={line => (
          <LineRow
            line={line}
            onPress={
              line.group === 'waiting' ? undefined : () => setEditing(line.row)
            }
          />
        )}
        header={
          <>
            {question ? (
              <QuestionCard question={question} onAnswer={sheet.answer} />
            ) : (
              <FigureGrid>
                <FigureCard
                  wide
                  label="Stock value"
                  value={format.money(sumBy(fresh, row => row.value))}
                  note={summary}
                />
              </FigureGrid>
            )}
            <RowGroup>
              {answers.length > 0 && (
                <ListRow
                  icon="edit"
                  title="Change your answer"
                  subtitle={answers.map(({label}) => label).join(' · ')}
                  onPress={sheet.askAgain}
                />
              )}
              <ListRow
                icon="view-column"
                title={
                  file.worksheets.length > 1
                    ? `Columns of ${file.worksheet}`
                    : 'Columns'
                }
                subtitle={mapping.join(' · ') || 'None chosen'}
                onPress={() => setChoosing(true)}
              />
            </RowGroup>
            {preview.notes.map(note => (
              <Notice key={note} message={note} />
            ))}
          </>
        }
        empty={{
          icon: 'view-column',
          title: 'Which column holds the names?',
          message: 'No items were found under the file’s headings.',
          action: {label: 'Choose columns', onPress: () => setChoosing(true)},
        }}
        footer={
          <SaveBar
            action={action}
            saveLabel={question ? 'Answer the question first' : saveLabel}
            saveDisabled={!!question || fresh.length === 0}
            onSave={save}
          />
        }
      />
      {choosing && (
        <ColumnsSheet
          preview={preview}
          file={file}
          onChoose={sheet.choose}
          onReopen={async choices =>
            onReopened(await openUpload(upload, choices))
          }
          onClose={() => setChoosing(false)}
        />
      )}
      {entry && (
        <RowSheet
          entry={entry}
          columns={columns}
          tryRow={sheet.tryRow}
          onSave={changes => sheet.edit(entry.row, changes)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
