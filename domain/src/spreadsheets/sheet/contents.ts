import {parseDecimal} from '../../numbers/parse';
import {isBlank, readNumber, textOf} from '../words/cells';
import {containerNamed} from '../words/containers';
import type {Cell, SheetRow} from '../records';
import {readSize} from '../words/sizes';

/** What most cells of a column hold. */
export type Content = 'numbers' | 'units' | 'sizes' | 'text' | 'nothing';

const SAMPLE = 50;

function contentOf(cell: Cell): Content {
  const text = textOf(cell).slice(0, 100);
  if (readNumber(cell, '.').ok || /^[-−($€£\s]*\d[\d.,\s]*[$€£)]?$/.test(text))
    return 'numbers';
  const size = readSize(text, {decimal: '.', name: ''});
  if (!size.ok) return 'text';
  const {unit, unconvertible, inner, container = '', amount} = size.value;
  if (!unit && !unconvertible && !inner && !containerNamed(container))
    return 'text';
  return amount ? 'sizes' : 'units';
}

export function contentsOf(
  rows: readonly SheetRow[],
  width: number,
): Content[] {
  const sample = rows.slice(0, SAMPLE);
  return Array.from({length: width}, (_, i) => {
    const found = sample
      .map(({cells}) => cells[i] ?? '')
      .filter(cell => !isBlank(cell))
      .map(contentOf);
    const isMost = (content: Content): boolean =>
      found.filter(one => one === content).length > found.length / 2;
    return found.length === 0 ? 'nothing' : (found.find(isMost) ?? 'text');
  });
}

/** Whether one column is two others multiplied, as a total is. Columns count from 1. */
export function isProduct(
  rows: readonly SheetRow[],
  columns: [product: number, count: number, price: number],
): boolean {
  const triples = rows
    .slice(0, SAMPLE)
    .map(({cells}) =>
      columns.map(column => {
        const read = parseDecimal(
          textOf(cells[column - 1])
            .slice(0, 100)
            .replace(/[^\d.,]/g, ''),
        );
        return read.ok ? read.value.toNumber() : 0;
      }),
    )
    .filter(
      ([product, count, price]) => product && count && price && count !== 1,
    );
  return (
    triples.length > 0 &&
    triples.every(
      ([product = 0, count = 0, price = 0]) =>
        Math.abs(product - count * price) < product / 100,
    )
  );
}
