import {wordKey} from './units';

/** A word for what goods come in. What it holds tells which part of "6 × 750 ml" it can mean. */
export interface Container {
  name: string;
  holds: keyof typeof SPELLINGS;
}

/** Each entry is a name, then its other forms. A plural in -s or -es needs no listing. */
const SPELLINGS = {
  /** Whichever pack the row has. */
  anything:
    'pack pk pkg package, outer, Packung packungen pck pckg, Gebinde ve vpe, confezione confezioni conf cf, ' +
    'envase, embalagem embalagens emb, verpakking verpakkingen, opakowanie opakowania opakowan op opak',
  /** Several smaller things. */
  many:
    'case cs, box bx, crate, tray, Kiste kisten, Kasten, Schachtel schachteln, Stiege stiegen, ' +
    'caisse, colis, plateau plateaux, caja cj, bandeja, cassa casse, scatola scatole, caixa cx, fardo, ' +
    'doos, krat kratten, skrzynka skrzynki, zgrzewka zgrzewki zgrzewek, pudełko pudelka pudelek',
  /** One drink or syrup, and never a number of them. */
  one:
    'bottle btl, can, Flasche flaschen fl, Dose dosen, bouteille, canette, brique, botella, lata, brik, ' +
    'bottiglia bottiglie, lattina lattine, garrafa, fles flessen, blik blikken blikje, ' +
    'butelka butelki butelek butelke, puszka puszki puszek puszke',
  /** Usually a weight or a volume. */
  bulk:
    'bag, sack sacke, pouch, sachet, jar, tin, tub, pot potten, jug, bucket, keg, block, Beutel, Tüte tuten, ' +
    'Glas glaser, Eimer, sac, seau seaux, bocal bocaux, bidon, bolsa, saco, bote, tarro, sobre, ' +
    'sacco sacchi, sacchetto sacchetti, busta buste, bustina bustine, barattolo barattoli, frasco, pote, ' +
    'zak zakken zakje, emmer, worek worki workow, torebka torebki torebek, słoik sloiki',
  /** A carton is one litre of milk, or twelve of them. */
  either:
    'carton ctn, sleeve slv, roll, packet pkt, bundle, Karton kartony kartonow krt, Stange stangen, ' +
    'Rolle rollen, Paket pakete, paquet, boîte, rouleau rouleaux, paquete paq, manga, rollo, ' +
    'cartone cartoni, pacco pacchi, rotolo rotoli, pacote pct, rolo, pak pakken, rol, ' +
    'paczka paczki paczek paczke, rolka rolki',
};

const BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([holds, entries]) =>
    entries.split(', ').flatMap(entry => {
      const forms = entry.split(' ');
      const container = {name: forms[0], holds} as Container;
      return forms.map(form => [wordKey(form), container] as const);
    }),
  ),
);

/** The container that a word, or the first such word of a name, stands for. */
export function containerNamed(text: string): Container | undefined {
  return wordKey(text)
    .split(' ')
    .flatMap(word => [word, word.replace(/es$/, ''), word.replace(/s$/, '')])
    .map(form => BY_SPELLING.get(form))
    .find(Boolean);
}

/** "Cases" and "cs" give "case". Any other name stays as it is. */
export const singular = (name: string): string =>
  name.includes(' ') || isSingular(name)
    ? name
    : (containerNamed(name)?.name ?? name);

export const isSingular = (word: string): boolean =>
  wordKey(containerNamed(word)?.name ?? '') === wordKey(word);

/** "Cases" and "large case" are the same container, and so are "flat" and "flats". */
export function isSameContainer(a: string, b: string): boolean {
  const stem = (text: string): string =>
    containerNamed(text)?.name ?? wordKey(text).replace(/e?s?$/, '');
  return stem(a) === stem(b);
}

export const holdsOf = (name = ''): Container['holds'] | undefined =>
  containerNamed(name)?.holds;

const VESSEL =
  /\b(?:cups?|lids?|gobelets?|couvercles?|vasos?|tapas?|bicchier[ei]|coperchio?|copos?|tampas?|kub(?:ek|ki))\b|becher|deckel|beker|deksel/;

export const isVessel = (name: string): boolean => VESSEL.test(wordKey(name));
