import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export function upload(shop, content, query = {}) {
  const body = new FormData();
  body.set('file', new Blob([content]), 'stock.csv');
  return shop.attempt('previewStockImport', {body, query});
}

export async function preview(shop, content, query = {}) {
  const {status, body} = await upload(shop, content, query);
  if (status !== 200) throw new Error(body.message);
  return body;
}

export async function importFile(shop, content, query = {}) {
  const {rows} = await preview(shop, content, query);
  return shop.call('confirmStockImport', {body: {rows}});
}

/** A workbook from `{sheetName: rows}`. */
export const workbook = sheets =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data})),
  ).toBuffer();

export const download = (shop, name, query = {}) =>
  shop.call('exportCsv', {params: {name}, query});

export const exported = async (shop, name, query = {}) =>
  Papa.parse((await download(shop, name, query)).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;

export const stockOf = async shop =>
  (await shop.call('listStockItems')).items.map(
    ({name, unit, balance, minLevel, avgCost, value, packs, archived}) => ({
      name,
      unit,
      balance,
      minLevel,
      avgCost,
      value,
      packs,
      archived,
    }),
  );
