import {previewStock} from '../src';

const shop = {name: 'Harbour', itemNames: [], locale: 'en'};

/** Reads lines whose cells are parted by semicolons, or else by commas. */
export function read(lines: string[], choices?, edits?) {
  const mark = lines.join().includes(';') ? ';' : ',';
  const currency = lines.join().includes('£') ? 'GBP' : 'EUR';
  const sheet = lines.map((line, i) => ({row: i + 1, cells: line.split(mark)}));
  return previewStock(sheet, {...shop, currency}, choices, edits).preview;
}

/** "36000 ml 43.20" for each row. */
export const stockOf = ({rows}) =>
  rows.map(row => `${row.balance} ${row.unit} ${(row.value / 100).toFixed(2)}`);

export const labelsOf = ({question}) =>
  question?.answers.map(answer => answer.label);

/** Reads a list, giving these answers to its questions in turn. */
export function answer(lines: string[], ...labels: string[]) {
  let choices = {};
  for (const label of labels) {
    const preview = read(lines, choices);
    const given = preview.question?.answers.find(one => one.label === label);
    if (!given)
      throw new Error(`No “${label}” in ${labelsOf(preview)?.join(' | ')}`);
    choices = {...choices, ...given.choices};
  }
  return read(lines, choices);
}
