import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Period, QueryOf} from '@coffee/domain';
import {Zip, ZipDeflate} from 'fflate';
import {sql} from 'kysely';
import {isNoSale} from '../../../books/money';
import {rowCount, within} from '../../../db/expressions';
import type {ShopRow} from '../../../db/tables';
import {Refusal} from '../../../errors';
import type {ShopScope} from '../../../scope/shop';
import {photoUrlOf} from '../../photos/photos';
import {summaryTable} from './money';
import {csvChunks, TABLES} from './stream';
import type {View} from './stream';

/** Feedback is left out: it holds customers' names and no money. */
const FILES = {
  'daily-summary': summaryTable,
  transactions: TABLES.transactions,
  deliveries: TABLES.deliveries,
  movements: TABLES.movements,
  stock: TABLES.stock,
};

/** A plain zip holds 65,535 files and 4 GB. */
const MOST = {photos: 60_000, bytes: 3 * 2 ** 30};
const ID_AT = photoUrlOf('').length;

async function checkSize({db, shop}: ShopScope, period: Period): Promise<void> {
  const [expenses, deliveries] = [
    sql`transactions where ${isNoSale} and`,
    sql`deliveries where`,
  ].map(
    source =>
      sql`select date, "photoUrl" from ${source} shop = ${shop.key} and ${within('date', period)}`,
  );
  const {rows} = await sql<typeof MOST>`
    select ${rowCount} as photos, sum(length(bytes)) as bytes
    from (${expenses} union ${deliveries}) as named
    join photos on photos.id = substr("photoUrl", ${sql.lit(ID_AT + 1)})
  `.execute(db);
  if (
    rows.some(({photos, bytes}) => photos > MOST.photos || bytes > MOST.bytes)
  ) {
    throw new Refusal(
      'too_large',
      'This period has too many photos for one file. Choose a shorter one.',
    );
  }
}

async function* photoChunks(
  id: string,
  view: View,
): AsyncGenerator<Uint8Array> {
  await nextTurn();
  const {bytes} = await view(({db, shop}) =>
    db
      .selectFrom('photos')
      .select('bytes')
      .where('id', '=', id)
      .where('ownerId', '=', shop.ownerId)
      .executeTakeFirstOrThrow(),
  );
  yield bytes;
}

async function* zipChunks(
  shop: ShopRow,
  {from, to, decimal = '.'}: QueryOf<'exportAccounts'>,
  view: View,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  async function* add(
    name: string,
    level: 0 | 3,
    chunks: AsyncIterable<string | Uint8Array>,
  ): AsyncGenerator<Uint8Array> {
    const file = new ZipDeflate(name, {level});
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(Buffer.from(chunk));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }

  const photoIds = new Map<string, string>();
  function photo(photoUrl: string, date: string): string {
    const id = photoUrl.slice(ID_AT);
    const name = `photos/${date}_${id}.jpg`;
    photoIds.set(name, id);
    return name;
  }
  for (const [name, table] of Object.entries(FILES)) {
    const rows = table({from, to, decimal, photo});
    yield* add(`${name}.csv`, 3, csvChunks(rows, shop, decimal, view));
  }
  for (const [name, id] of photoIds) yield* add(name, 0, photoChunks(id, view));
  zip.end();
  yield* ready;
}

/** A period's files, then the photos that their rows name. It is made only as fast as the client takes it. */
export async function streamAccounts(
  shop: ShopRow,
  query: QueryOf<'exportAccounts'>,
  view: View,
): Promise<Readable> {
  await view(scope => checkSize(scope, query));
  return Readable.from(zipChunks(shop, query, view), {objectMode: false});
}
