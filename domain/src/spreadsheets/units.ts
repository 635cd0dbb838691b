import type {Unit} from '../numbers/quantity';
import {searchKey} from '../text';

/** A unit that a sheet may count in, and its size in the unit that is stored. */
export interface SheetUnit {
  name: string;
  unit: Unit;
  size: number;
}

export const PIECES: SheetUnit = {name: 'pcs', unit: 'pcs', size: 1};

const SPELLINGS: [SheetUnit, string][] = [
  [
    PIECES,
    'pc pce piece unit each ea item count ct x stk st stuck ud unidad unidades pz 個 ' +
      'bottle can tin jar bag box boxes pack packet case carton tub roll sleeve tray loaf loaves slice portion',
  ],
  [{name: 'g', unit: 'g', size: 1}, 'gr gm gram gramm gramme gramo'],
  [
    {name: 'kg', unit: 'g', size: 1000},
    'kilo kilogram kilogramm kilogramme kilogramo',
  ],
  [{name: 'lb', unit: 'g', size: 453.59237}, 'pound'],
  [{name: 'ml', unit: 'ml', size: 1}, 'millilitre milliliter mililitro'],
  [{name: 'cl', unit: 'ml', size: 10}, 'centilitre centiliter'],
  [{name: 'L', unit: 'ml', size: 1000}, 'lt ltr litre liter litro litri'],
];

export const SHEET_UNITS = SPELLINGS.map(([unit]) => unit);

const BY_SPELLING = new Map(
  SPELLINGS.flatMap(([unit, others]) =>
    [unit.name.toLowerCase(), ...others.split(' ')].map(
      word => [word, unit] as const,
    ),
  ),
);

export function unitNamed(text: string): SheetUnit | undefined {
  const word = searchKey(text).replace(/\.$|\(s\)$/, '');
  return BY_SPELLING.get(word) ?? BY_SPELLING.get(word.replace(/s$/, ''));
}
