import {
  FIELD_LABELS,
  parseDecimal,
  SHEET_UNITS,
  unitNamed,
} from '@coffee/domain';
import type {
  Cell,
  ImportField,
  SheetFields,
  StockPreview,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Column,
  FilterChips,
  FormSheet,
  NumberField,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {separator} from '../../../utils/locale';
import type {Line} from '../lines';

interface Props extends Pick<StockPreview, 'costPer' | 'countIn' | 'columns'> {
  line: Line;
  fields: SheetFields;
  onSave: (fields: Partial<SheetFields>) => void;
  onClose: () => void;
}

const UNIT_OPTIONS = SHEET_UNITS.map(({name}) => ({value: name, label: name}));
const NUMBERS: string[] = ['balance', 'minLevel', 'cost', 'packSize'];

/** A number typed here follows the device's decimal mark, whatever the file's is. */
function toCell(field: string, text: string): Cell {
  const parsed = parseDecimal(text, separator);
  return NUMBERS.includes(field) && parsed.ok ? parsed.value.toNumber() : text;
}

/** Changes one row's cells, as if in the spreadsheet. */
export function RowSheet({
  line,
  fields,
  columns,
  costPer,
  countIn,
  onSave,
  onClose,
}: Props): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<Partial<Record<ImportField, string>>>({});
  function bind(field: ImportField): {
    label: string;
    value: string;
    onChange: (text: string) => void;
  } {
    const cell = fields[field];
    return {
      label: FIELD_LABELS[field],
      value:
        typed[field] ??
        (typeof cell === 'number' ? format.numberText(cell) : cell),
      onChange: text => setTyped(all => ({...all, [field]: text})),
    };
  }
  const unitField = bind('unit');
  const unit =
    unitNamed(unitField.value)?.name ??
    (line.item?.unit === 'pcs' ? 'pcs' : '');
  const counted = countIn === 'pack' ? 'packs' : unit;
  const per = costPer === 'pack' ? 'pack' : unit || 'unit';

  function save(): void {
    const changes = Object.entries(typed);
    onSave(
      Object.fromEntries(changes.map(([f, text]) => [f, toCell(f, text)])),
    );
    onClose();
  }

  return (
    <FormSheet
      title={`Row ${line.row}`}
      saveLabel="Use this row"
      dirty={Object.keys(typed).length > 0}
      onSave={save}
      onClose={onClose}>
      {line.messages.map(message => (
        <Text key={message} variant="label" tone="muted">
          {message}
        </Text>
      ))}
      <TextField {...bind('name')} />
      <Column gap="xs">
        <Text variant="label" bold>
          {unitField.label}
        </Text>
        <FilterChips {...unitField} options={UNIT_OPTIONS} value={unit} />
      </Column>
      <NumberField signed trailing={counted} {...bind('balance')} />
      <NumberField trailing={counted} {...bind('minLevel')} />
      <NumberField trailing={`${format.currency} / ${per}`} {...bind('cost')} />
      {columns.pack > 0 && <TextField {...bind('pack')} />}
      <NumberField trailing={unit} {...bind('packSize')} />
    </FormSheet>
  );
}
