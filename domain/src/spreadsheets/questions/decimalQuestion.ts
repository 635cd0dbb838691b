import type {Layout} from '../sheet/layout';
import type {ImportQuestion, SheetRow} from '../records';

const THOUSANDS_OR_DECIMAL = /(?:^|[^\d.,])([1-9]\d{0,2}([.,])\d{3})(?![\d.,])/;

export function askForDecimalMark(
  rows: readonly SheetRow[],
  {decimal, columns}: Layout,
): ImportQuestion | undefined {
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
}
