import {columnName, FIELD_LABELS, IMPORT_FIELDS} from '@coffee/domain';
import type {
  FileChoices,
  ImportChoices,
  ImportField,
  OpenedFile,
  StockPreview,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Button, Notice, PickerField, Sheet} from '../../../components';
import {useAction} from '../../../utils/useAction';

interface Props {
  preview: StockPreview;
  file: OpenedFile;
  onChoose: (choices: ImportChoices) => void;
  onReopen: (choices: FileChoices) => Promise<void>;
  onClose: () => void;
}

const BASES = [
  {value: 'unit', label: 'The row’s unit'},
  {value: 'pack', label: 'The row’s pack'},
] as const;

const WHERE_UNSAID = 'Where the cell and its heading do not say';

const HINTS: Partial<Record<ImportField, string>> = {
  extra: 'Added to the balance, such as loose units beside full cases',
  costUnit: 'What the cost is for, such as “kg” or “case”',
  value: 'Checks each row, and gives the cost where there is none',
};

const DECIMALS = [
  {value: '.', label: 'Point', detail: '1.250 is one and a quarter'},
  {value: ',', label: 'Comma', detail: '1,250 is one and a quarter'},
] as const;

const ENCODINGS = Object.entries({
  'windows-1252': 'Western European',
  macintosh: 'Western European, from a Mac',
  cp850: 'Western European, MS-DOS',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  Shift_JIS: 'Japanese',
  'EUC-KR': 'Korean',
  GB18030: 'Chinese, simplified',
  Big5: 'Chinese, traditional',
}).map(([value, label]) => ({value, label}));

/** Which column holds what, and how the file is read. */
export function ColumnsSheet({
  preview,
  file,
  onChoose,
  onReopen,
  onClose,
}: Props): ReactElement {
  const {columns, headings} = preview;
  const action = useAction();
  const sample = file.cells.slice(-3);
  const options = [
    {value: 0, label: 'Not in this file'},
    ...headings.map((_, i) => ({
      value: i + 1,
      label: columnName(preview, i + 1),
      detail: sample
        .map(({cells}) => String(cells[i] ?? '').slice(0, 30))
        .filter(Boolean)
        .join(' · '),
    })),
  ];

  /** A column serves one field, so the field that had it gives it up. */
  function assign(field: ImportField, column: number): void {
    const loser = IMPORT_FIELDS.find(other => columns[other] === column);
    onChoose({...(column > 0 && loser && {[loser]: 0}), [field]: column});
  }

  return (
    <Sheet
      title="Columns"
      onClose={onClose}
      footer={
        <>
          {action.error ? (
            <Notice
              tone="negative"
              message={action.error}
              action={{label: 'Retry', onPress: action.retry}}
            />
          ) : null}
          <Button label="Done" busy={action.busy} onPress={onClose} />
        </>
      }>
      {file.worksheets.length > 1 && (
        <PickerField
          label="Worksheet"
          options={file.worksheets.map(name => ({value: name, label: name}))}
          value={file.worksheet}
          onChange={worksheet => action.run(() => onReopen({worksheet}))}
        />
      )}
      {IMPORT_FIELDS.map(field => (
        <PickerField
          key={field}
          label={FIELD_LABELS[field]}
          hint={HINTS[field]}
          options={options}
          value={columns[field]}
          onChange={column => assign(field, column)}
        />
      ))}
      {preview.countIn && (
        <PickerField
          label="Balance and minimum count"
          hint={WHERE_UNSAID}
          options={BASES}
          value={preview.countIn}
          onChange={countIn => onChoose({countIn})}
        />
      )}
      {preview.costPer && (columns.pack > 0 || columns.packSize > 0) && (
        <PickerField
          label="Cost is for"
          hint={WHERE_UNSAID}
          options={BASES}
          value={preview.costPer}
          onChange={costPer => onChoose({costPer})}
        />
      )}
      <PickerField
        label="Decimal mark"
        placeholder="The file does not tell"
        options={DECIMALS}
        value={preview.decimal}
        onChange={decimal => onChoose({decimal})}
      />
      {file.encoding && !file.encoding.startsWith('UTF') ? (
        <PickerField
          label="Alphabet"
          placeholder={file.encoding}
          hint="Change it if letters in the names look wrong"
          options={ENCODINGS}
          value={file.encoding}
          onChange={encoding => action.run(() => onReopen({encoding}))}
        />
      ) : null}
    </Sheet>
  );
}
