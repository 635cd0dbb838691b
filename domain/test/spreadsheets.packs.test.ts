import {describe, expect, test} from 'vitest';
import {answer, labelsOf, read, stockOf} from './packLists';

/** Each line is `headings | row | more…`. */
const cases = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(line => line.split(' | ').map(part => part.trim()));

describe('a list that says what its numbers count is read', () => {
  test.each(
    cases(`
    Item,Unit,Pack size,On hand,Cost | Cups,sleeve,50,8,4.50 | 400 pcs 36.00
    Item,Pack,Stock,Cost | Milk,case of 12 L,3 cases,14.40 per case | 36000 ml 43.20
    Item,Unit,Pack,Stock,Cost | Cups,pcs,sleeve of 50,400,4.50 / sleeve | 400 pcs 36.00
    Item,Bag size,Bags in stock,Price per bag | Decaf,250 g,6,7.50 | 1500 g 45.00
    Item,Unit,Units per case,Cases,Case price | Milk,L,12,3,14.40 | 36000 ml 43.20
    Item,Pack size,Packs,Price per pack | Milk,12 L,3,14.40 | 36000 ml 43.20
    Item,Unit,Stock,Cost | Beans,1 kg bag,4,28.00 | 4000 g 112.00
    Item,Unit,Stock,Cost | Milk,case (12x1L),2½,14.40 | 30000 ml 36.00
    Item,Unit,Stock,Cost | Milk,1Lx12,1 1/2,14.40 | 18000 ml 21.60
    Item,Unit,Stock,Cost | Cups,50/sleeve,8,4.50 | 400 pcs 36.00
    Item,Unit,Stock,Cost | Cola,6-pack,4,3.00 | 24 pcs 12.00
    Item,Unit,Stock,Cost | Eggs,tray of 30 eggs,2,6.00 | 60 pcs 12.00
    Item,Unit,Stock,Cost | Eggs,dozen,3,2.40 | 36 pcs 7.20
    Item,Unit,Stock,Cost | Lids,pcs,400,45.00 per 1000 | 400 pcs 18.00
    Item,Unit,Stock,Cost per 100 g | Matcha,g,250,18.00 | 250 g 45.00
    Item,Stock,Cost | Decaf,6 bags of 250 g,€7.50 a bag | 1500 g 45.00
    Item,Stock,Unit,Price,Per | Beans,2500,g,28.00,kg | 2500 g 70.00
    Item,Pack,Stock,Cost | Milk,case of 12 L,3 cases + 4 L,1.20/L | 40000 ml 48.00
    Item,Pack,Stock,Cost | Syrup,6 x 750 ml,1 case and 2 bottles,8.00 per bottle | 6000 ml 64.00
    Item,Pack,Stock,Cost | Cups,case of 20 sleeves of 50,8 sleeves,90 per case | 400 pcs 36.00
    Item,Unit,Size,Stock,Cost | Syrup,bottle,750 ml,4,8.50 | 3000 ml 34.00
    Item,Unit,Size,Stock,Cost | Cola,each,330 ml,24,0.45 | 24 pcs 10.80
    Item,Unit,Size,Stock,Cost | Cups,pcs,12 oz,400,0.09 | 400 pcs 36.00
    Item,Pack,Size,Cases on hand,Case cost | Oat milk,6,1 L,3,10.80 | 18000 ml 32.40
    Item,Size,Unit,Per case,Cases,Case cost | Syrup,750,ml,6,2,48.00 | 9000 ml 96.00
    Item,Size,Per case,Cases,Case cost | Paper cups,350 ml,1000,2,60.00 | 2000 pcs 120.00
    Item,Unit,Units per case,Full cases,Loose,Case price | Milk,L,12,3,4,14.40 | 40000 ml 48.00
    Item,Unit,Per case,Cases,Case price | Milk,L,１２,３,1.44E+01 | 36000 ml 43.20
    Item,Size,Qty,Cost | Apples,kg,3,2.00 | 3000 g 6.00
    Item,Case size,Cases,Unit cost,Case price | Lids,1000,2,0.04,42.50 | 2000 pcs 85.00
    Item,Bag size (kg),Bags,Price per kg | Beans,2.5,4,28.00 | 10000 g 280.00
    Item,250 g bags in stock,Price per bag | Decaf,6,7.50 | 1500 g 45.00
    Item,Unit,Stock,Stock value | Milk,L,36,43.20 | 36000 ml 43.20
    Item,Unit,Pack,Stock,Cost,Total | Cups,pcs,sleeve of 50,400,4.50,36.00 | 400 pcs 36.00
    Item,Unit,Stock,Cost | Beans,5 lb bag,2,60.00 | 4535.92 g 120.00
    Artikel;Gebinde;Bestand;EK-Preis | Milch;Karton à 12 l;3 Kartons;14,40 € pro Karton | 36000 ml 43.20
    Bezeichnung;Inhalt;Flaschen;Flaschenpreis;Verkaufspreis | Sirup;0,7 l;4;8,50;12 | 2800 ml 34.00
    Désignation;Conditionnement;Nombre de cartons;Prix du carton HT | Lait;carton de 6 x 1 L;3;7,20 | 18000 ml 21.60
    Producto;Unidad;Unidades por caja;Cajas;Precio por caja | Leche;litros;12;3;14,40 | 36000 ml 43.20
    Prodotto;U.M.;Giacenza;Costo | Caffè;sacco da 1 kg;4;28,00 | 4000 g 112.00
    Produto;Embalagem;Estoque;Custo | Copos;caixa com 50 unidades;8 caixas;4,50 por caixa | 400 pcs 36.00
    Omschrijving;Stuks per doos;Aantal dozen;Prijs per doos | Bekers;50;8;4,50 | 400 pcs 36.00
    Nazwa towaru;J.m.;Ilość;Cena zakupu | Kawa;worek 1 kg;4;28,00 | 4000 g 112.00
    Nazwa;Opakowanie;Stan;Cena za kg | Herbata;pudełko 500 g;2 pudełka;80 | 1000 g 80.00
  `),
  )('%s / %s', (headings, row, stock) => {
    const preview = read([headings, row]);
    expect(preview).toMatchObject({problems: [], question: null});
    expect(stockOf(preview)).toEqual([stock]);
  });

  test('its packs are kept by name, and its minimum counts what its balance does', () => {
    const {rows} = read([
      'Item,Pack,Stock,Min,Cost',
      'Syrup,6 x 750 ml,2 cases + 1 bottle,1,48 / case',
      'Decaf,250 g,6 bags,2,7.50 / bag',
    ]);
    expect(rows).toMatchObject([
      {
        minLevel: 4500,
        packs: [
          {name: 'case', qty: 4500},
          {name: 'bottle', qty: 750},
        ],
      },
      {minLevel: 500, packs: [{name: 'bag', qty: 250}]},
    ]);
  });
});

describe('a list that does not say asks once', () => {
  test('packs or units', () => {
    const lines = [
      'Item,Pack,On hand,Price per pack',
      'Milk,case of 12 L,3,14.40',
      'Cups,sleeve of 50,8,4.50',
      'Beans,1 kg bag,4,28.00',
    ];
    const preview = read(lines);
    expect(stockOf(preview)).toEqual(['4000 g 112.00']);
    expect(preview.problems).toMatchObject([
      {row: 2, blocking: true},
      {row: 3, blocking: true},
    ]);
    expect(preview.question).toMatchObject({
      text: 'Is the stock counted in packs or in units?',
      rows: [2, 3],
      answers: [
        {label: '3 L', detail: 'Worth €3.60', choices: {countIn: 'unit'}},
        {label: '3 × case of 12 L', detail: '36 L, worth €43.20'},
      ],
    });
    expect(stockOf(answer(lines, '3 × case of 12 L'))).toEqual([
      '36000 ml 43.20',
      '400 pcs 36.00',
      '4000 g 112.00',
    ]);
  });

  test.each(
    cases(`
    Item,Unit,Pack,Stock,Cost | Cups,pcs,sleeve of 50,400,4.50 | €4.50 per sleeve of 50 pcs | 400 pcs 36.00
    Item,Unit,Pack,Stock,Cost | Cups,pcs,sleeve of 50,8,4.50 / sleeve | 8 × sleeve of 50 pcs | 400 pcs 36.00
    Item,Unit,Pack size,On hand,Cost | Milk,L,12,3,14.40 | 3 × pack of 12 L, at €14.40 per pack | 36000 ml 43.20
    Item,Size,Unit,Qty,Unit price | Decaf,250,g,6,7.50 | 6 × pack of 250 g, at €7.50 per pack | 1500 g 45.00
    Item,Pack,Stock,Cost | Milk,12 x 1 L,30 cartons,1.20 / L | 30 × carton of 1 L | 30000 ml 36.00
    Item,Unit,Pack size,Stock,Cost each | Cups,sleeve,50,8,0.09 | €0.09 per piece | 400 pcs 36.00
    Item,Unit,Stock,Cost | Beans,g,2500,28.00 | €28.00 per kg | 2500 g 70.00
    Item,Stock,Cost | Decaf,500 g,14.00 | €14.00 for all that is in stock | 500 g 14.00
    Item,Stock,Cost | Decaf,4 x 250 g,7.50 | €7.50 per pack of 250 g | 1000 g 30.00
    Item,Unit,Per case,Cases,Par,Case price | Milk,L,12,3,24,14.40 | A minimum of 24 L | 36000 ml 43.20
    Item,Unit,Sunday,Cost | Milk,L,36,1.20 | Sunday | 36000 ml 43.20
    Item,Unit,Stock,We pay | Milk,L,36,1.20 | We pay | 36000 ml 43.20
    Item,Unit,Opening stock,Closing stock,Cost | Milk,L,50,36,1.20 | Closing stock | 36000 ml 43.20
    Item,Case size,Cases,Units,Case price | Cola,24,2,5,12.00 | Both, added up | 53 pcs 26.50
    Item,Unit,Stock | Tea,g,1.250 | 1250 | 1250 g 0.00
  `),
  )('%s / %s', (headings, row, label, stock) => {
    expect(read([headings, row]).problems).toMatchObject([{row: 2}]);
    const preview = answer([headings, row], label);
    expect(preview).toMatchObject({problems: [], question: null});
    expect(stockOf(preview)).toEqual([stock]);
  });

  test('the sheet’s own values rule out the answers that miss them', () => {
    const lines = ['Item,Pack,Qty,Cost,Value', 'Milk,12 L,3,14.40,43.20'];
    expect(labelsOf(read(lines))).toEqual([
      '3 L, at €14.40 per L',
      '3 × pack of 12 L, at €14.40 per pack',
    ]);
  });
});

describe('a row that cannot be worked out is never ready', () => {
  test.each(
    cases(`
    Item,Unit,Stock,Cost | Cups,pcs,400,4.50 / sleeve | how much one sleeve holds
    Item,Unit,Stock,Case price | Milk,L,36,14.40 | how much one case holds
    Item,Unit,Per case,Cases,Loose | Milk,L,,3,4 | how much one case holds
    Item,Unit,Stock,Cost | Beans,kg,3 bags,28 | how much one bag holds
    Item,Unit,Stock,Cost | Beans,bag,3,28 / kg | this is in kg
    Item,Pack,Stock,Cost | Milk,case of 12 L,3 bottles,1 / L | how much one bottle holds
    Item,Unit,Pack,Stock,Cost | Milk,ml,case of 12,3 cases,14.40 / case | Add its unit
    Item,Pack,Pack size,Cases | Syrup,case of 6,4.5 L,2 | do not agree
    Item,Pack,Cases | Cups,1000 (20 x 50),2 | is not understood
    Item,Pack,Cases | Lemons,40-50,2 | is not understood
    Item,Pack,Cases | Beans,4/5 lb,2 | is not understood
    Item,Pack,Stock | Milk,case of 12 L,3 cases (36 L) | is not a number
  `),
  )('%s / %s', (headings, row, message) => {
    expect(read([headings, row])).toMatchObject({
      rows: [],
      problems: [{blocking: true, message: expect.stringContaining(message)}],
    });
  });

  test.each(
    cases(`
    Item,Unit,Stock,Cost | Cups,sleeve,8,4.50 | one sleeve counts as 1 piece
    Item,Unit,Pack size,Stock,Cost | Beans,bag,1000,4,28 | counted in pcs
    Item,Pack,Stock,Case price | Cups,sleeve of 50,8 sleeves,90 | one case is taken as one sleeve
    Item,Unit,Stock,Cost,Value | Cups,pcs,400,4.50,36.00 | the sheet has €36.00
  `),
  )('%s / %s', (headings, row, message) => {
    expect(read([headings, row]).problems).toMatchObject([
      {blocking: false, message: expect.stringContaining(message)},
    ]);
  });
});

describe('Loyverse in another language', () => {
  const options = (name, value) =>
    [1, 2, 3].map(n => `${name},${value}`.replaceAll('#', `${n}`)).join();
  const rows = [
    'a,1,Sirope,Bar,,N,Sabor,Vainilla,,,,,4.50,,,,Y,Y,9.00,5.000,2.000',
    'a,2,,,,,,Coco,,,,,4.75,,,,,Y,9.00,1.000,',
    'b,3,Latte,Bar,,N,,,,,,,0.80,,1,0.020,N,Y,3.50,,',
  ];

  test.each([
    `Handle,REF,Nombre,Categoria,Descripción,Vendido por peso,${options('Opción # nombre', 'Opción # valor')},Coste,Codigo de barras,REF del componente,Cantidad del componente,Seguir el Inventario,Disponibles para la venta [Bar],Precio [Bar],En inventario [Bar],Existencias bajas [Bar]`,
    `Α,Β,Γ,Δ,Ε,Ζ,${options('Η #', 'Θ #')},Ι,Κ,Λ,Μ,Ν,Ξ [Bar],Ο [Bar],Π [Bar],Ρ [Bar]`,
  ])('is read by the order of its columns: %s', headings => {
    expect(read([headings, ...rows])).toMatchObject({
      rows: [
        {name: 'Sirope (Vainilla)', balance: 5, minLevel: 2, avgCost: 450},
        {name: 'Sirope (Coco)', balance: 1, avgCost: 475},
      ],
      skipped: [{name: 'Latte'}],
      problems: [],
    });
  });

  test.each([
    'Handle,Nombre,Coste,Seguir el Inventario,Precio [Bar],En inventario [Bar],Existencias bajas [Bar]',
    'Handle,Nome,Custo,Controlar estoque,Preço [Bar],Em estoque [Bar],Estoque baixo [Bar]',
    'Handle,Nom,Coût,Suivi de stock,Prix [Bar],En stock [Bar],Stock faible [Bar]',
    'Handle,Name,Kosten,Lagerbestand verfolgen,Preis [Bar],Auf Lager [Bar],Niedriger Bestand [Bar]',
    'Handle,Nazwa,Koszt,Śledź zapasy,Cena [Bar],W magazynie [Bar],Niski stan zapasów [Bar]',
  ])('is read by its words once columns are deleted: %s', headings => {
    const lines = [headings, 'a,Cola,0.50,Y,2,24,6', 'b,Latte,0.80,N,3.50,,'];
    expect(read(lines)).toMatchObject({
      rows: [{name: 'Cola', balance: 24, minLevel: 6, avgCost: 50}],
      skipped: [{name: 'Latte'}],
    });
  });
});
