import {quoted, textOf} from '../words/cells';
import {isBalance, PACK_QUANTITY} from '../sheet/columns';
import {askForDecimalMark} from './decimalQuestion';
import {WORDS} from '../words/headings';
import {columnName} from '../sheet/layout';
import type {Layout} from '../sheet/layout';
import type {
  Cell,
  ImportChoices,
  ImportField,
  ImportQuestion,
  SheetRow,
} from '../records';

/** Questions about the sheet's columns and decimal mark, which come before any about packs. */
type Ask = (
  rows: readonly SheetRow[],
  layout: Layout,
  choices: ImportChoices,
) => ImportQuestion | undefined;

const MOST_ANSWERS = 8;

/** The columns of numbers that no field uses, and whose headings do not explain them. */
function spareColumns({contents, columns, keys, source}: Layout): number[] {
  if (source !== 'own') return [];
  const taken = Object.values(columns);
  const explained = [WORDS.other, WORDS.selling, WORDS.minimum];
  return contents.flatMap((content, i) => {
    const key = keys[i] ?? '';
    const isSpare =
      content === 'numbers' &&
      !taken.includes(i + 1) &&
      // A first column without a heading numbers the rows.
      (key !== '' || i > 0) &&
      !explained.some(words => words.test(key));
    return isSpare ? i + 1 : [];
  });
}

function whichColumn(
  text: string,
  field: ImportField,
  candidates: number[],
  others: ImportQuestion['answers'],
  rows: readonly SheetRow[],
  layout: Layout,
): ImportQuestion {
  const cellsOf = (column: number): string[] =>
    rows
      .slice(0, 20)
      .map(({cells}) => textOf(cells[column - 1]).slice(0, 20))
      .filter(Boolean);
  return {
    text,
    hint: 'The headings do not make it clear.',
    rows: rows.map(({row}) => row),
    answers: [
      ...candidates.slice(-MOST_ANSWERS).map(column => ({
        label: columnName(layout, column),
        detail: cellsOf(column).slice(0, 3).join(' · '),
        choices: {[field]: column},
      })),
      ...others,
    ],
  };
}

const askForBalance: Ask = (rows, layout, choices) => {
  if (choices.balance !== undefined) return undefined;
  const {columns, keys, headingSizes} = layout;
  const {balance, packSize} = columns;
  const spare = spareColumns(layout).filter(column => {
    const key = keys[column - 1] ?? '';
    if (WORDS.cost.test(key) || WORDS.price.test(key)) return false;
    // Whatever follows a count of cases may be the loose units.
    const isBeside = column === balance + 1 && headingSizes.balance?.container;
    return !balance || isBeside || isBalance({key, content: 'numbers'});
  });
  // With a price per kg, a weight is not needed as a pack's size.
  const mayBeStock =
    PACK_QUANTITY.test(keys[packSize - 1] ?? '') ||
    (headingSizes.cost?.unit && !headingSizes.packSize?.container);
  if (!balance && packSize && mayBeStock) spare.push(packSize);
  const [rival] = spare;
  if (!rival) return undefined;
  const others: ImportQuestion['answers'] = [];
  if (!balance) {
    others.push({
      label: 'None of them',
      detail: 'Every item starts at 0',
      choices: {balance},
    });
  } else if (spare.length === 1) {
    const [first = 0, second = 0] = [balance, rival].sort((a, b) => a - b);
    const [one, other] = [first, second].map(column =>
      quoted(columnName(layout, column)),
    );
    if (!columns.extra)
      others.push({
        label: 'Both, added up',
        detail: `${one} plus ${other}`,
        choices: {balance: first, extra: second},
      });
    if (!columns.pack && !columns.packSize)
      others.push({
        label: `${columnName(layout, second)}, with a pack size`,
        detail: `${one} says how much is in a pack`,
        choices: {packSize: first, balance: second},
      });
  }
  const candidates = [balance, ...spare].filter(Boolean).sort((a, b) => a - b);
  return whichColumn(
    'Which column holds what is in stock now?',
    'balance',
    candidates,
    others,
    rows,
    layout,
  );
};

const askForCost: Ask = (rows, layout, choices) => {
  const {columns, keys} = layout;
  if (columns.cost || columns.value || choices.cost !== undefined)
    return undefined;
  const spare = spareColumns(layout).filter(
    column =>
      !isBalance({key: keys[column - 1] ?? '', content: 'numbers'}) &&
      // Further counts, such as last week's, are whole numbers.
      (WORDS.value.test(keys[column - 1] ?? '') ||
        rows.some(({cells}) =>
          /[$€£]|[.,]\d\d/.test(textOf(cells[column - 1])),
        )),
  );
  if (spare.length === 0) return undefined;
  const totals = spare
    .filter(column => WORDS.value.test(keys[column - 1] ?? ''))
    .map(value => ({
      label: `${columnName(layout, value)}, as a total`,
      detail: 'It holds what all of a row’s stock is worth',
      choices: {value},
    }));
  const none = {
    label: 'None of them',
    detail: 'The stock starts with no value',
    choices: {cost: 0},
  };
  return whichColumn(
    'Which column holds the cost?',
    'cost',
    spare,
    [...totals, none],
    rows,
    layout,
  );
};

const NO_PACK_SIZE = /\b(?:level|ideal|needed|usage|week|shelf|aisle|bin|year)/;

/** Packs come in sixes, tens and twenty-fives. */
const askForPackSize: Ask = (rows, layout, choices) => {
  const {columns, keys} = layout;
  if (columns.pack || columns.packSize || !columns.cost) return undefined;
  // Columns that were passed over for the balance are other counts.
  if (choices.packSize !== undefined || choices.balance) return undefined;
  const isRound = (cell: Cell | undefined): boolean =>
    Number(cell) > 0 && [6, 10, 25].some(step => Number(cell) % step === 0);
  const spare = spareColumns(layout).filter(
    column =>
      ![NO_PACK_SIZE, WORDS.cost, WORDS.price, WORDS.total, WORDS.value].some(
        words => words.test(keys[column - 1] ?? ''),
      ) &&
      rows.filter(({cells}) => isRound(cells[column - 1])).length >=
        rows.length / 2,
  );
  if (spare.length === 0) return undefined;
  const none = {
    label: 'No',
    detail: 'The list has no pack sizes',
    choices: {packSize: 0},
  };
  return whichColumn(
    'Does a column say how much is in a pack?',
    'packSize',
    spare,
    [none],
    rows,
    layout,
  );
};

export const layoutQuestion: Ask = (rows, layout, choices) =>
  askForBalance(rows, layout, choices) ??
  askForCost(rows, layout, choices) ??
  askForPackSize(rows, layout, choices) ??
  askForDecimalMark(rows, layout);
