import {parseDecimal} from '../../numbers/parse';
import {textOf} from './cells';
import {containerNamed} from './containers';
import type {Cell} from '../records';
import {PER, TIMES, vagueWord} from './sizes';
import type {Size} from './sizes';
import {isCustomary, joinMeasures} from './customary';
import {PIECES, unitNamed, wordKey} from './units';

/** German and Dutch join their words: "Kartonpreis" is "Karton Preis". */
const JOINED =
  /\B(preis|prijs|bestand|voorraad|wert|waarde|menge|grosse|groesse|inhalt|einheit|eenheid|nummer|name|naam|bezeichnung)\b/g;

/** A heading as separate words in lower case, without accents or punctuation. */
export const headingKey = (heading: Cell): string =>
  wordKey(
    joinMeasures(textOf(heading).slice(0, 200))
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/(\d)([a-z])/gi, '$1 $2')
      .replace(/\//g, ' per ')
      .replace(/\b[ld]['’]|[.,](?!\d)|[_\-:#*?°º()[\]]/gi, ' '),
  ).replace(JOINED, ' $1');

const anyOf = (...lines: string[]): RegExp =>
  new RegExp(`\\b(?:${lines.join('|')})\\b`);

/** The words of headings, in English, German, French, Spanish, Italian, Portuguese, Dutch and Polish. */
export const WORDS = {
  name: anyOf(
    'name|nom|nombre|nome|naam|nazwa|bezeichnung|designation|libelle',
  ),
  item: anyOf(
    'items?|products?|ingredient[eis]{0,2}|artikel|produkt|zutat|ware|articles?|produits?',
    'productos?|articulos?|insumos?|prodott[oi]|articol[oi]|produtos?|artigos?|towar',
  ),
  description: anyOf(
    'description|beschreibung|descripcion|descrizione|descricao|omschrijving',
  ),
  unit: anyOf(
    'units?|uom|u (per )?m|um|udm|^(un|unid|me)$|meas|measure(ment)?|einheit|unite|unidade?|unita|medida|misura',
    'eenheid|jednostka|j m|jm',
  ),
  balance: anyOf(
    'balance|stock|qty|quantity|on ?hand|in hand|soh|qoh|count(ed)?|left|remaining|how (much|many)',
    'bestand|menge|anzahl|vorrat|auf lager|quantite|qte|cantidad|cant|existencias?|en inventario',
    'quantita|qta|q ta|giacenz[ae]|scort[ae]|rimanenz[ae]|in magazzino|quantidade|qtde?|estoque',
    'voorraad|aantal|hoeveelheid|ilosc|liczba|stan|w magazynie',
  ),
  loose: anyOf(
    'loose|singles|eaches|odds?|splits?|lose|einzeln|vrac|suelt[ao]s|sfus[ei]|avuls[ao]s|los|losse|luzem',
  ),
  minimum: anyOf(
    'min|minim(um|[aoe]|al[a-z]*)|par level|par (stock|qty)|^par|par$|threshold|low stock',
    're ?order (level|point|pt|at)|stock alert count|mindest|melde|niedriger|seuil|stock (mini|faible)',
    'bajas|bajo|basse|baixo|lage voorraad|niski',
  ),
  cost: anyOf(
    'cost|cost[eo]|cout|kosten|custo|koszt|kost prijs|ek',
    '(purchase|buy|buying) price|einkaufs preis|inkoop( prijs)?|prix achat|pa ht',
    '(precio|preco) (de )?compra|prezzo (di )?acquisto|cena zakupu',
  ),
  price: anyOf(
    'price|preis|prix|tarif|p ?u|precio|prezzo|preco|valor unit(ario)?|prijs|cena',
  ),
  selling: anyOf(
    'sales?|sell|selling|retail|menu|rrp|vk|verkaufs?|vente|venta|pvp|vendita|venda|verkoop|sprzedazy',
  ),
  value: anyOf(
    'value|worth|wert|valeur|montant|valore?|import[eo]|waarde|wartosc',
  ),
  total: anyOf('total[es]?|totaal|extended|ext|gesamt|summe|razem|suma?'),
  size: anyOf(
    'size|weight|volume|contents?|grosse|groesse|inhalt|gewicht|taille|poids|contenance|contenu',
    'tamano|peso|contenido|contenuto|tamanho|conteudo|inhoud|wielkosc|waga|pojemnosc|gramatura',
  ),
  packaging: anyOf(
    'pack (name|type)|packaging|packing|(purchase|purchasing|order|buying) (unit|uom)|verpackungs?',
    '(bestell?|einkaufs) (einheit|eenheid)|conditionnement|colisage|unite achat|formato?|presentacion',
    'unidade? de compra|imballo',
  ),
  /** Of a column that is about something else than the item and what there is of it. */
  other: anyOf(
    'id|code|sku|ref|plu|ean|barcode|nr|^no$|(item|stock) (no|number)|nummer|codigo|codice|kod',
    'date|datum|fecha|data|supplier|vendor|lieferant(en)?|fournisseur|proveedor|fornitore|fornecedor',
    'categor(y|ie|ia)|option|variation|location|status|days|track|max|maxim[a-z]+|target|soll',
    'new|order|ordered|reorder|bestell|commander?|pedido|pedir|sold|used|received|waste',
    '^(vat|tax|mwst|ust|tva|iva|btw)',
  ),
};

const TOTAL_ROW = new RegExp(
  `^(?:grand |sub ?)?(?:total[es]?|totaal|gesamt|summe|gesamtsumme|razem|suma?)` +
    `(?: (?:general|${WORDS.value.source}|${WORDS.balance.source}))*$`,
);

export const isTotalRow = (name: string): boolean =>
  TOTAL_ROW.test(headingKey(name));

export const isDutch = (keys: readonly string[]): boolean =>
  keys.some(key => /voorraad|aantal|prijs|eenheid/.test(key));

/** In Dutch, "2 dozen" are two boxes. */
export const dutchBoxes = (text: string): string =>
  text.replace(/dozen/gi, 'doos');

/** In a heading, these are no units: "Count", "St". */
const NO_UNIT = /^(?:count|ct|x|st|u|un)$/;
/** The numbers of "Stock 31/12", "Stock au 3 mars" or "Bestand 2026 (kg)" are no sizes. */
const DATE =
  /\d+(?:(?: per | )\d+)+|\d+\.\d+\.\d+|\b\d\d\.\d\d\b|\b20[1-9]\d\b|\b(?:au|al|du|le|el|for|week|kw) \d\d?\b/g;

/** The "flat" of "Price per flat": it is no unit, so it needs a size. */
function unknownMeasure(key: string): string | undefined {
  const word = /\bper ([a-z]{4,})/.exec(key)?.[1] ?? '';
  const isKnown =
    /^(?:excl|incl|inkl|netto|brutto|gross)/.test(word) ||
    Object.values(WORDS).some(words => words.test(word));
  const isPrice = WORDS.cost.test(key) || WORDS.price.test(key);
  return word && isPrice && !isKnown ? word : undefined;
}

/** What a heading says that its numbers count: "Stock (kg)", "Case price", "Cost per 100 g". */
export function sizeInHeading(key: string): Size | undefined {
  const words = key
    .replace(DATE, '')
    .replace('case pack', 'case')
    .replace(/(order|price) pt\b/, '$1')
    .replace('hundred', '100')
    .replace(/thousand|\b1[.,]000\b/, '1000')
    .split(' ')
    .filter(word => !NO_UNIT.test(word));
  // "Bottles per case" names two.
  const [container, inner] = words
    .flatMap(word => containerNamed(word)?.name ?? [])
    .reverse();
  const units = words.map(unitNamed);
  const [unit, another] = new Set(units.filter(one => one && one !== PIECES));
  const [unconvertible, third] = words.filter(isCustomary);
  if (another || third || (unit && unconvertible))
    return {container, isMixed: true, vague: container ? undefined : 'unit'};
  const number = words.find(
    (word, i) =>
      /^\d/.test(word) &&
      (units[i + 1] ||
        PER.test(words[i - 1] ?? '') ||
        (container && TIMES.test(words[i - 1] ?? ''))),
  );
  const parsed = parseDecimal(number ?? '');
  const amount = parsed.ok ? parsed.value : undefined;
  if (container || unit || amount || unconvertible)
    return {container, inner, unit, amount, unconvertible};
  const vague = WORDS.loose.test(key)
    ? 'loose'
    : words.map(vagueWord).find(Boolean);
  if (vague) return {vague};
  if (units.includes(PIECES)) return {unit: PIECES};
  const unknown = unknownMeasure(key);
  return unknown ? {container: unknown} : undefined;
}
