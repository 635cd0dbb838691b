import {sql} from 'kysely';
import {addColumns, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const TABLES: Record<string, TableSpec> = {
  taxRates: {
    columns: {shop: 'shop', productId: 'text', date: 'text', rate: 'int?'},
    key: ['shop', 'productId', 'date'],
    clustered: true,
  },
  taxDays: {
    columns: {
      shop: 'shop',
      span: 'text',
      paymentMethod: 'text',
      rate: 'int',
      sales: 'int',
      salesTax: 'int',
      refunds: 'int',
      refundTax: 'int',
      orderCount: 'int',
      tips: 'int',
    },
    key: ['shop', 'span', 'paymentMethod', 'rate'],
    clustered: true,
  },
};

export const upgradeTax: Migration = async (db, engine) => {
  await createTables(db, engine, TABLES);
  await addColumns(db, engine, 'products', {taxRate: 'int?'});
  // Format 1 knew neither tax nor tips.
  await sql`insert into "taxDays"
      (shop, span, "paymentMethod", rate, "salesTax", "refundTax", tips, sales, refunds, "orderCount")
    select shop, substr(date, 1, width), method, 0, 0, 0, 0, sum(sales), sum(refunds), sum(sold)
    from (
      select t.shop, t.date, coalesce(nullif(o."paymentMethod", ''), 'online') as method,
        sum(case t.type when 'sale' then t.amount else 0 end) as sales,
        sum(case t.type when 'refund' then t.amount else 0 end) as refunds,
        sum(case t.type when 'sale' then 1 else 0 end) as sold
      from transactions t cross join orders o
      where o.shop = t.shop and o.id = t."orderId"
      group by 1, 2, 3
    ) dates cross join (select 4 as width union select 7 union select 10) spans
    group by 1, 2, 3`.execute(db);
};
