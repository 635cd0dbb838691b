import {sumBy} from '../../numbers/fixed';
import {missesValue, totalOf} from '../row/figures';
import type {ParsedRow} from '../row/parseRow';
import type {Reading, RowFigures} from '../row/figures';
import type {Layout} from '../sheet/layout';
import {isOpen} from '../row/meaning';
import type {ImportChoices, ImportQuestion} from '../records';
import {packQuestion} from './packQuestion';

export type Choice = keyof Reading;

const CHOICES: Choice[] = ['countIn', 'costPer'];
const READINGS: Reading[] = [
  {countIn: 'unit', costPer: 'unit'},
  {countIn: 'pack', costPer: 'pack'},
  {countIn: 'unit', costPer: 'pack'},
  {countIn: 'pack', costPer: 'unit'},
];

function dependsOn(
  {balance, minLevel, cost}: RowFigures,
  choice: Choice,
): boolean {
  const figures = choice === 'countIn' ? [...balance, ...minLevel] : [cost];
  return figures.some(one => one && isOpen(one.meaning) && !one.value.isZero());
}

/** 8 pcs of something that comes in fifties were probably 8 sleeves. */
const isUnderOnePack = ({balance, measures}: RowFigures): boolean => {
  const qty = totalOf(balance, 'unit');
  return qty.gt(0) && qty.lt(measures.pack?.qty ?? 0);
};

/** Whether the rows that depend on a choice all point to their Unit cell. */
function pointsToUnits(
  choice: Choice,
  rows: RowFigures[],
  {keys, columns}: Layout,
): boolean {
  const countsUnits =
    rows.every(row => row.isCountedInUnit) &&
    rows.filter(isUnderOnePack).length < rows.length / 2;
  if (choice === 'countIn') return countsUnits;
  // Where packs are counted, a "unit cost" may be a pack's, unless "Units per case" tells the two apart.
  return (
    rows.every(row => row.hasUnitCost) &&
    (countsUnits ||
      /^units? (?:per|in) /.test(keys[columns.packSize - 1] ?? ''))
  );
}

export interface Decision {
  /** While there is a question, this is only the likeliest reading. */
  reading: Reading;
  /** The choices that change any row. */
  matters: Choice[];
  question: ImportQuestion | undefined;
  /** Rows whose balance is a pure guess until the question is answered. */
  unreadable: Set<number>;
}

/** Decides whether the numbers that do not say are in packs or in units, or else asks. */
export function packsOrUnits(
  parsed: readonly ParsedRow[],
  layout: Layout,
  choices: ImportChoices,
): Decision {
  const rows = parsed.flatMap(({entry, figures}) =>
    figures ? {...figures, entry} : [],
  );
  const depending = (choice: Choice): typeof rows =>
    rows.filter(row => dependsOn(row, choice));
  const matters = CHOICES.filter(choice => depending(choice).length > 0);

  let readings = READINGS;
  /** Keeps the readings that fit, unless that leaves none. */
  function prefer(fits: (reading: Reading, i: number) => boolean): void {
    if (readings.some(fits)) readings = readings.filter(fits);
  }
  for (const choice of CHOICES) {
    prefer(reading => reading[choice] === choices[choice]);
    if (layout.source === 'export' || !matters.includes(choice))
      prefer(reading => reading[choice] === 'unit');
  }
  const misses = readings.map(reading =>
    sumBy(rows, row => Number(missesValue(row, reading))),
  );
  prefer((_, i) => misses[i] === Math.min(...misses));
  for (const choice of matters) {
    if (pointsToUnits(choice, depending(choice), layout))
      prefer(reading => reading[choice] === 'unit');
  }

  const open = matters.filter(
    choice => new Set(readings.map(reading => reading[choice])).size > 1,
  );
  const waiting = rows
    .map(row => ({...row, open: open.filter(one => dependsOn(row, one))}))
    .filter(row => row.open.length > 0);
  const question = packQuestion(waiting, readings, layout);

  // A list that is counted in packs, or not counted at all, is usually priced in packs.
  const isInPacks = waiting.every(({balance: [count], measures}) =>
    count ? count.meaning.unit === measures.pack : !layout.columns.balance,
  );
  prefer(({countIn}) => countIn === 'unit');
  prefer(({costPer}) => costPer === (isInPacks ? 'pack' : 'unit'));
  const guessed = waiting.filter(
    row => row.open.includes('countIn') && !row.hasUnitCell,
  );
  return {
    reading: {countIn: 'unit', costPer: 'unit', ...readings[0]},
    matters,
    question,
    unreadable: new Set(guessed.map(({entry}) => entry.row)),
  };
}
