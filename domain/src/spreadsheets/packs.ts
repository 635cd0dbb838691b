import type {DecimalSeparator} from '../numbers/parse';
import {toInputText} from '../numbers/parse';
import type {Measure} from '../numbers/quantity';
import {isBlank, textOf} from './cells';
import type {Cell} from './records';

const UNNAMED = 'pack';
const LONGEST = 1500;

/** "case = 12000; carton = 1000" */
export const packsText = (
  packs: readonly Measure[],
  mark: DecimalSeparator,
): string =>
  packs.map(({name, qty}) => `${name} = ${toInputText(qty, mark)}`).join('; ');

interface WrittenPack {
  name: string;
  /** Blank where the sheet names a pack and gives no size. */
  size: Cell;
}

/** Splits "case = 12", "case of 12", "Case (12 × 1 L)", "1 kg bag" or "12" into name and size. */
export function writtenPacks(pack: Cell, packSize: Cell): WrittenPack[] {
  const text = isBlank(pack) ? '' : textOf(pack);
  if (!isBlank(packSize)) return [{name: text || UNNAMED, size: packSize}];
  if (!text) return [];
  if (typeof pack === 'number' || text.length > LONGEST)
    return [{name: UNNAMED, size: pack}];
  const listed = [...text.matchAll(/(.+?) ?= ?(\d[^;=]*)(?:; ?|$)/gy)];
  if (listed.map(([all]) => all).join('') === text)
    return listed.map(([, name = '', size = '']) => ({name, size}));
  const [, size, after] =
    /^(\d.*\d ?[a-z]+|\d ?[a-z]+) ([a-z]+)$/i.exec(text) ?? [];
  if (size && after) return [{name: after, size}];
  const at = text.search(/\d|$/);
  return [
    {
      name: text.slice(0, at).replace(/(?: of)?[ :(]{0,3}$/i, '') || UNNAMED,
      size: text.slice(at).replace(/\)$/, ''),
    },
  ];
}
