import {quoted, textOf} from './cells';
import {isBalance} from './columns';
import {WORDS} from './headings';
import {columnName} from './layout';
import type {Layout} from './layout';
import type {ImportChoices, ImportQuestion, SheetRow} from './records';

/** Questions about the sheet's columns and decimal mark, which come before any about packs. */
type Ask = (
  rows: readonly SheetRow[],
  layout: Layout,
  choices: ImportChoices,
) => ImportQuestion | undefined;

const MOST_ANSWERS = 8;
const THOUSANDS_OR_DECIMAL = /(?:^|[^\d.,])([1-9]\d{0,2}([.,])\d{3})(?![\d.,])/;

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
  field: 'balance' | 'cost',
  candidates: number[],
  others: ImportQuestion['answers'],
  rows: readonly SheetRow[],
  layout: Layout,
): ImportQuestion {
  const cellsOf = (column: number): string[] =>
    rows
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
  const {columns, keys} = layout;
  const {balance} = columns;
  const spare = spareColumns(layout).filter(column =>
    balance
      ? isBalance({key: keys[column - 1] ?? '', content: 'numbers'})
      : ![WORDS.cost, WORDS.price].some(words =>
          words.test(keys[column - 1] ?? ''),
        ),
  );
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
        label: 'Both, multiplied',
        detail: `${one} is the size of a pack, and ${other} counts packs`,
        choices: {packSize: first, balance: second, countIn: 'pack'},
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

const askForDecimalMark: Ask = (rows, {decimal, columns}) => {
  if (decimal) return undefined;
  const numeric = Object.values({...columns, name: 0}).filter(Boolean);
  const found = rows.flatMap(({row, cells}) => {
    const text = numeric
      .map(column => cells[column - 1])
      .filter(cell => typeof cell === 'string')
      .join(' | ');
    const [, number, mark] = THOUSANDS_OR_DECIMAL.exec(text) ?? [];
    return number && mark ? {row, number, mark} : [];
  });
  const [example] = found;
  if (!example) return undefined;
  const {row, number, mark} = example;
  const [whole] = number.split(mark);
  const [own, other] =
    mark === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  const name = mark === '.' ? 'point' : 'comma';
  return {
    text: `What does ${number} mean?`,
    hint: `It is in row ${row}. The file’s other numbers do not show its decimal mark.`,
    rows: found.map(one => one.row),
    answers: [
      {
        label: number.replace(mark, ''),
        detail: `The ${name} marks thousands`,
        choices: {decimal: other},
      },
      {
        label: `Between ${whole} and ${Number(whole) + 1}`,
        detail: `It is a decimal ${name}`,
        choices: {decimal: own},
      },
    ],
  };
};

export const layoutQuestion: Ask = (...sheet) =>
  askForBalance(...sheet) ??
  askForCost(...sheet) ??
  askForDecimalMark(...sheet);
