import {usagesOf} from '@coffee/domain';
import type {ProductRecipes} from '@coffee/domain';
import {insertRows} from '../../bulk';
import {createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const menuTables: Record<string, TableSpec> = {
  options: {
    columns: {
      shop: 'shop',
      id: 'text',
      group: 'text',
      groupKey: 'text',
      name: 'text',
      sortKey: 'text',
      price: 'int',
      available: 'int',
      productIds: 'text',
      usage: 'text',
      version: 'int',
    },
    key: ['shop', 'id'],
  },
  recipeVersions: {
    columns: {
      shop: 'shop',
      id: 'text',
      size: 'text',
      seq: 'int',
      applyFrom: 'text?',
      usage: 'text',
    },
    key: ['shop', 'id', 'seq', 'size'],
  },
  matches: {
    columns: {
      shop: 'shop',
      kind: 'text',
      productId: 'text',
      sent: 'text',
      name: 'text',
      to: 'text?',
    },
    key: ['shop', 'kind', 'productId', 'sent'],
    clustered: true,
  },
};

export const upgradeMenu: Migration = async (db, engine) => {
  await createTables(db, engine, menuTables);
  // Format 1 kept no earlier recipes, so the present ones stand for all that came before.
  const products = await db
    .selectFrom('products')
    .select(['shop', 'id', 'recipe', 'sizes'])
    .execute();
  const versions = products.flatMap(({shop, id, ...row}) => {
    const recipes = {
      recipe: JSON.parse(row.recipe),
      sizes: JSON.parse(row.sizes),
    } as ProductRecipes;
    return [...usagesOf(recipes)].map(([size, usage]) => ({
      shop,
      id,
      size,
      seq: 0,
      applyFrom: null,
      usage: JSON.stringify(usage),
    }));
  });
  await insertRows(db, 'recipeVersions', versions);
};
