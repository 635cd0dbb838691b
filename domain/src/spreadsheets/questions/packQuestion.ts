import {formatNumber} from '../../numbers/format';
import {formatMoney} from '../../numbers/money';
import {formatExactQuantity, formatUnitCost} from '../../numbers/quantity';
import type {Measure} from '../../numbers/quantity';
import {quoted} from '../words/cells';
import type {Entry} from '../sheet/entries';
import {totalOf, unitCostOf, valueOf} from '../row/figures';
import type {Reading, RowFigures} from '../row/figures';
import type {Layout} from '../sheet/layout';
import {isOpen} from '../row/meaning';
import type {ImportQuestion} from '../records';
import {isUnit} from '../words/customary';
import {PIECES} from '../words/units';

type Answer = ImportQuestion['answers'][number];

/** A row, and what it leaves open. */
interface WaitingRow extends RowFigures {
  entry: Entry;
  open: (keyof Reading)[];
}

/** One way to read a row, in its own numbers: "3 × case of 12 L, at €14.40 per case". */
function answerFor(
  row: WaitingRow,
  reading: Reading,
  {currency, locale, system}: Layout,
): Answer {
  const {balance, minLevel, cost, open} = row;
  const {unit} = row.measures.plain;
  const number = (value: number): string =>
    formatNumber(value, {maximumFractionDigits: 3}, locale);
  const quantity = (qty: number): string =>
    formatExactQuantity(qty, unit, locale, system);
  const inFull = (measure: Measure): string =>
    measure.qty !== 1 && !isUnit(measure)
      ? `${measure.name} of ${quantity(measure.qty)}`
      : measure.name;

  const count = open.includes('countIn')
    ? [...balance, ...minLevel].find(
        one => isOpen(one.meaning) && !one.value.isZero(),
      )
    : undefined;
  const counted = count?.meaning[reading.countIn];
  const parts: string[] = [];
  if (count && counted) {
    const lead = balance.includes(count) ? '' : 'A minimum of ';
    const times = isUnit(counted) ? '' : ' ×';
    parts.push(
      `${lead}${number(count.value.toNumber())}${times} ${inFull(counted)}`,
    );
  }
  if (cost && open.includes('costPer')) {
    const per = cost.meaning[reading.costPer];
    const name = per === counted ? per.name : inFull(per);
    const price = formatMoney(cost.value.toNumber(), currency, locale, 4);
    parts.push(`${price} per ${per === PIECES ? 'piece' : name}`);
  }

  const total = totalOf(balance, reading.countIn).toNumber();
  const worth = formatMoney(valueOf(row, reading).toNumber(), currency, locale);
  const rate = formatUnitCost(
    unitCostOf(row, reading).toNumber(),
    unit,
    currency,
    locale,
    system,
  );
  let detail = `${quantity(total)}, worth ${worth}`;
  if (parts[0] === quantity(total)) detail = `Worth ${worth}`;
  if (!cost) detail = `${quantity(total)} in stock`;
  else if (total === 0) detail = `Costs ${rate}`;
  return {
    label: parts.join(', at '),
    detail,
    choices: Object.fromEntries(open.map(choice => [choice, reading[choice]])),
  };
}

function textFor({open, measures, balance}: WaitingRow): string {
  if (!measures.pack) return 'What is the cost for?';
  if (open.length > 1) return 'Are the numbers in packs or in units?';
  if (open.includes('costPer')) return 'Is the cost for a pack or for a unit?';
  const what = balance.some(one => isOpen(one.meaning)) ? 'stock' : 'minimum';
  return `Is the ${what} counted in packs or in units?`;
}

/** Asks about the row that leaves most open. Its answer goes for the others too. */
export function packQuestion(
  rows: WaitingRow[],
  readings: Reading[],
  layout: Layout,
): ImportQuestion | undefined {
  const example = rows.find(row => row.open.length > 1) ?? rows[0];
  if (!example) return undefined;
  const {entry, cost, measures} = example;
  const all = readings.map(reading => answerFor(example, reading, layout));
  if (cost && !measures.pack) {
    const price = formatMoney(
      cost.value.toNumber(),
      layout.currency,
      layout.locale,
    );
    all.push({
      label: `${price} for all that is in stock`,
      detail: 'The column holds each row’s total value',
      choices: {cost: 0, value: layout.columns.cost},
    });
  }
  return {
    text: textFor(example),
    hint:
      `Choose what row ${entry.row}, ${quoted(entry.fields.name)}, means.` +
      (rows.length > 1 ? ' The rows like it are read the same way.' : ''),
    rows: rows.map(row => row.entry.row),
    answers: [...new Map(all.map(answer => [answer.label, answer])).values()],
  };
}
