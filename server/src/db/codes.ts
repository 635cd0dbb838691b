import {LIMITS} from '@coffee/domain';
import {insertRows} from './bulk';
import type {Db} from './database';
import type {CodeRow} from './tables';

export type Coded = Omit<CodeRow, 'shop' | 'code'>;

/** Gives 0 for what has no code. */
export type CodeOf = (coded: Coded) => number;

export const codedItem = (id: string): Coded => ({
  kind: 'item',
  id,
  part: '',
  name: '',
  partName: '',
});

export const codeKey = ({
  kind,
  id,
  part,
}: Pick<Coded, 'kind' | 'id' | 'part'>): string => `${kind}${id}\0${part}`;

async function storedCodes(
  db: Db,
  shop: number,
  wanted: readonly Coded[],
): Promise<Map<string, number>> {
  const ids = [...new Set(wanted.map(one => one.id))];
  const codes = new Map<string, number>();
  for (let i = 0; i < ids.length; i += LIMITS.page) {
    const rows = await db
      .selectFrom('codes')
      .select(['kind', 'id', 'part', 'code'])
      .where('shop', '=', shop)
      .where('id', 'in', ids.slice(i, i + LIMITS.page))
      .execute();
    for (const row of rows) codes.set(codeKey(row), row.code);
  }
  return codes;
}

const lookUpIn =
  (codes: Map<string, number>): CodeOf =>
  coded =>
    codes.get(codeKey(coded)) ?? 0;

export const findCodes = async (
  db: Db,
  shop: number,
  wanted: readonly Coded[],
): Promise<CodeOf> => lookUpIn(await storedCodes(db, shop, wanted));

/** Like `findCodes`, but it gives a code to whatever has none yet. */
export async function giveCodes(
  db: Db,
  shop: number,
  wanted: readonly Coded[],
): Promise<CodeOf> {
  const codes = await storedCodes(db, shop, wanted);
  const added: CodeRow[] = [];
  let last: number | undefined;
  for (const coded of wanted) {
    if (codes.has(codeKey(coded))) continue;
    last ??= await lastCode(db, shop);
    codes.set(codeKey(coded), ++last);
    added.push({shop, code: last, ...coded});
  }
  await insertRows(db, 'codes', added);
  return lookUpIn(codes);
}

async function lastCode(db: Db, shop: number): Promise<number> {
  const {last} = await db
    .selectFrom('codes')
    .select(eb => eb.fn.max<number | null>('code').as('last'))
    .where('shop', '=', shop)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}
