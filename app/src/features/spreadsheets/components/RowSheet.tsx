import {FIELD_LABELS, parseDecimal, unitNamed} from '@coffee/domain';
import type {
  Cell,
  Columns,
  ImportField,
  SheetEntry,
  SheetFields,
  SheetReading,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Column,
  FilterChips,
  FormSheet,
  Notice,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {separator} from '../../../utils/locale';

interface Props extends Pick<SheetReading, 'tryRow'> {
  entry: SheetEntry;
  columns: Columns;
  onSave: (fields: Partial<SheetFields>) => void;
  onClose: () => void;
}

const UNITS = {
  metric: ['pcs', 'g', 'kg', 'lb', 'ml', 'cl', 'L'],
  us: ['pcs', 'lb', 'oz wt', 'gal', 'qt', 'pt', 'fl oz', 'g', 'kg', 'ml', 'L'],
};
const ALWAYS: ImportField[] = ['balance', 'minLevel', 'cost', 'packSize'];
const IF_IN_FILE: ImportField[] = ['pack', 'extra', 'costUnit', 'value'];

const HINTS: Partial<Record<ImportField, string>> = {
  balance: 'A number, or with its measure: 3 cases',
  cost: 'A price, or with what it is for: 15 per case',
  packSize: 'Such as 50, 250 g bag or case of 12 x 1 L',
};

/** A number typed here follows the device's decimal mark, whatever the file's is. */
function toCell(field: string, text: string): Cell {
  const parsed = parseDecimal(text, separator);
  return field !== 'name' && parsed.ok ? parsed.value.toNumber() : text;
}

/** Changes one row's cells, as if in the spreadsheet, and shows what they come to. */
export function RowSheet({
  entry,
  columns,
  tryRow,
  onSave,
  onClose,
}: Props): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<Partial<Record<ImportField, string>>>({});
  const changes = Object.fromEntries(
    Object.entries(typed).map(([field, text]) => [field, toCell(field, text)]),
  );
  const {item, problems} = tryRow({
    ...entry,
    fields: {...entry.fields, ...changes},
  });

  function bind(field: ImportField): {
    label: string;
    value: string;
    hint: string | undefined;
    error: string | undefined;
    onChange: (text: string) => void;
  } {
    const cell = entry.fields[field];
    const label = FIELD_LABELS[field];
    const problem = problems.find(one => one.field === field);
    const message = problem?.message
      .slice(`${label}: `.length)
      .replace(/^./, first => first.toUpperCase());
    return {
      label,
      value:
        typed[field] ??
        (typeof cell === 'number' ? format.numberText(cell) : cell),
      hint: message ?? HINTS[field],
      error: problem?.blocking ? message : undefined,
      onChange: text => setTyped(all => ({...all, [field]: text})),
    };
  }
  const unit = bind('unit');
  const chipFor = (text: string): string =>
    unitNamed(text)?.name ?? text.trim();
  const chips = [
    ...new Set([chipFor(String(entry.fields.unit)), ...UNITS[format.system]]),
  ];

  return (
    <FormSheet
      title={`Row ${entry.row}`}
      saveLabel="Use this row"
      dirty={Object.keys(typed).length > 0}
      onSave={() => {
        onSave(changes);
        onClose();
      }}
      onClose={onClose}>
      <Notice
        tone={item ? 'accent' : 'warning'}
        message={
          item
            ? `${format.exactQuantity(item.balance, item.unit)} at ${format.unitCost(item.avgCost, item.unit)}, worth ${format.money(item.value)}`
            : 'This row is left out until it is corrected.'
        }
      />
      <TextField {...bind('name')} />
      <Column gap="xs">
        <Text variant="label" bold>
          {unit.label}
        </Text>
        <FilterChips
          label={unit.label}
          options={chips
            .filter(Boolean)
            .map(name => ({value: name, label: name}))}
          value={chipFor(unit.value) || (item?.unit === 'pcs' ? 'pcs' : '')}
          onChange={unit.onChange}
        />
        {unit.error ? (
          <Text variant="label" tone="negative">
            {unit.error}
          </Text>
        ) : null}
      </Column>
      {[...ALWAYS, ...IF_IN_FILE.filter(field => columns[field])].map(field => (
        <TextField key={field} autoCapitalize="none" {...bind(field)} />
      ))}
    </FormSheet>
  );
}
