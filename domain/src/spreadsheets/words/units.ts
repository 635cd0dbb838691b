import {MEASURES} from '../../numbers/measures';
import type {Unit} from '../../numbers/measures';
import {searchKey} from '../../text';

/** A unit that a sheet may count in, and its size in the unit that is stored. */
export interface SheetUnit {
  name: string;
  unit: Unit;
  qty: number;
}

/** The form in which a sheet's words are looked up: lower case, in plain letters. */
export const wordKey = (text: string): string =>
  searchKey(text).replace(/ß/g, 'ss').replace(/ł/g, 'l');

export const PIECES: SheetUnit = {name: 'pcs', unit: 'pcs', qty: 1};

const SPELLINGS: [SheetUnit, string][] = [
  [
    PIECES,
    'pc pce piece unit each eaches ea item count ct x 個 slice portion loaf loaves sheet stick tablet capsule pod ' +
      'st stk stck stuck stueck einheit einheiten unite u ud un und unid unidad unidades pieza pza ' +
      'pz pezzo pezzi unita unidade peca stuk szt sztuka sztuki sztuk',
  ],
  [
    {name: 'g', unit: 'g', qty: 1},
    'gr gm gram gramm gramme gramo grammo grammi grama gramy gramow',
  ],
  [
    {name: 'kg', unit: 'g', qty: 1000},
    'kilo kilogram kilogramm kilogramme kilogramo chilo chili chilogrammi quilo quilograma kilogramy',
  ],
  [{...MEASURES.lb, unit: 'g'}, 'pound'],
  [
    {name: 'ml', unit: 'ml', qty: 1},
    'millilitre milliliter mililitro millilitri mililitr',
  ],
  [{name: 'cl', unit: 'ml', qty: 10}, 'centilitre centiliter'],
  [{name: 'dl', unit: 'ml', qty: 100}, 'decilitre deciliter deziliter'],
  [
    {name: 'L', unit: 'ml', qty: 1000},
    'lt ltr litre liter litro litri litr litry litrow',
  ],
  [
    {name: 'dozen', unit: 'pcs', qty: 12},
    'doz dz dutzend douzaine docena dozzina duzia dozijn tuzin',
  ],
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
  const word = wordKey(text).replace(/\.$|\(s\)$/, '');
  return BY_SPELLING.get(word) ?? BY_SPELLING.get(word.replace(/s$/, ''));
}
