import {z} from 'zod';
import {
  date,
  flag,
  instant,
  note,
  uuid,
  queryInt,
  signedQuantity,
  unitCost,
} from '../records/fields';
import {stockItemInput} from '../records/stock';

export const SHEET_LIMITS = {
  bytes: 5 * 1024 * 1024,
  unpackedBytes: 32 * 1024 * 1024,
  rows: 10_000,
  columns: 300,
} as const;

const decimalMark = z.enum(['.', ','], 'Use . or ,');

/** A workbook's numbers arrive as numbers; everything else is text. */
const cell = z.union([z.string(), z.number()]);
export type Cell = z.infer<typeof cell>;
/** A row that holds something, with the number that a spreadsheet shows beside it. */
const sheetRow = z.object({row: z.int(), cells: z.array(cell)});
export type SheetRow = z.infer<typeof sheetRow>;

const column = queryInt
  .min(0)
  .max(SHEET_LIMITS.columns)
  .describe('The number of its column, from 1; 0 for none');
const columns = z.object({
  name: column,
  unit: column,
  balance: column,
  minLevel: column,
  cost: column,
  pack: column,
  packSize: column,
  extra: column,
  costUnit: column,
  value: column,
});
export type Columns = z.infer<typeof columns>;
export type ImportField = keyof Columns;
export const IMPORT_FIELDS = columns.keyof().options;

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  unit: 'Unit',
  balance: 'Balance',
  minLevel: 'Minimum',
  cost: 'Cost',
  pack: 'Pack',
  packSize: 'Pack size',
  extra: 'Extra stock',
  costUnit: 'Priced per',
  value: 'Total value',
};

const basis = z.enum(['unit', 'pack']);
export type Basis = z.infer<typeof basis>;

/** What the owner decides about a sheet. Whatever is left out is worked out from it. */
const importChoices = columns
  .extend({
    decimal: decimalMark,
    costPer: basis,
    countIn: basis,
    ounces: z.enum(['weight', 'volume', 'byName']),
    gallons: z.enum(['us', 'imperial']),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoices>;

export const importQuery = importChoices.extend({
  worksheet: z.string().max(200).optional(),
  encoding: z.string().max(40).optional(),
});
export type FileChoices = Pick<
  z.infer<typeof importQuery>,
  'worksheet' | 'encoding'
>;

export const importedItem = stockItemInput.omit({id: true}).extend({
  balance: signedQuantity.optional(),
  avgCost: unitCost.optional(),
  archived: z.boolean().optional(),
});
export type ImportedItem = z.infer<typeof importedItem>;

const previewRow = importedItem.required().extend({
  row: z.int(),
  value: z.number(),
  /** The shop has an item of this name, which the import leaves alone. */
  exists: z.boolean(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const remark = z.object({row: z.int(), name: z.string(), message: z.string()});
const problem = remark.extend({
  field: columns.keyof().nullable(),
  /** The row is left out of `rows`. */
  blocking: z.boolean(),
});
export type ImportProblem = z.infer<typeof problem>;

const question = z.object({
  text: z.string(),
  hint: z.string(),
  /** The rows that depend on the answer. Each is also listed in `problems`. */
  rows: z.array(z.int()),
  /** To give an answer, read the sheet again with its `choices` added. */
  answers: z.array(
    z.object({label: z.string(), detail: z.string(), choices: importChoices}),
  ),
});
export type ImportQuestion = z.infer<typeof question>;

const stockPreview = z.object({
  rows: z.array(previewRow),
  problems: z.array(problem),
  /** What the sheet leaves open, and only its owner can say. */
  question: question.nullable(),
  /** Rows that are no stock items: untracked products, headings, totals. */
  skipped: z.array(remark),
  /** What was assumed about the sheet as a whole. */
  notes: z.array(z.string()),
  headings: z.array(z.string()),
  columns,
  /** Null where the sheet does not tell. */
  decimal: decimalMark.nullable(),
  /** How numbers are read that do not say what they count. Null where the sheet has none. */
  costPer: basis.nullable(),
  countIn: basis.nullable(),
});
export type StockPreview = z.infer<typeof stockPreview>;

/** The file as cells, so that the app can read it again with other choices. */
const openedFile = z.object({
  cells: z.array(sheetRow),
  worksheets: z.array(z.string()),
  worksheet: z.string().nullable(),
  /** Null for a workbook. */
  encoding: z.string().nullable(),
});
export type OpenedFile = z.infer<typeof openedFile>;
export const importPreview = stockPreview.extend({file: openedFile});

export const importInput = z.object({
  rows: z
    .array(importedItem)
    .min(1, 'There is nothing to import')
    .max(SHEET_LIMITS.rows, `Import at most ${SHEET_LIMITS.rows} rows at once`),
  fileName: note.optional(),
});
export const importResult = z.object({
  created: z.int(),
  existing: z.int(),
  /** What to undo it by. There is none if it added nothing. */
  importId: uuid.optional(),
});

export const stockImportSchema = z.object({
  id: uuid,
  fileName: z.string().nullable(),
  createdAt: instant,
  itemCount: z.int(),
});
export type StockImport = z.infer<typeof stockImportSchema>;

export const undoImportQuery = z.object({
  keepUsed: flag
    .optional()
    .describe('Keep the items that have been used since, and remove the rest'),
});
export const undoImportResult = z.object({removed: z.int(), kept: z.int()});
/** The `current` of a refused undo. */
export const blockedUndo = stockImportSchema.extend({unusedCount: z.int()});

export const EXPORT_NAMES = [
  'transactions',
  'stock',
  'movements',
  'deliveries',
  'feedback',
] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

export const exportQuery = z
  .object({
    from: date.optional(),
    to: date.optional(),
    decimal: decimalMark
      .optional()
      .describe('With a decimal comma, semicolons part the columns'),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The end must not be before the start',
  });

export function exportFileName(
  name: ExportName,
  {from, to}: {from?: string; to?: string},
): string {
  const dates = name === 'stock' || from === to ? [to] : [from, to];
  return `${[name, ...dates].filter(Boolean).join('_')}.csv`;
}
