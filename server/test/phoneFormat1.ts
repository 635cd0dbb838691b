const id = (n: number) => `5a0b7c1e-0000-4000-8000-00000000000${n}`;

/** The shop as the server had it when phone-format-1-stock.sql was written, and that file for this owner. */
export async function shopOfFormat1(owner, sql: string) {
  const shop = await owner.addShop({id: id(2)});
  const milk = await shop.addItem({id: id(3)});
  const beans = await shop.addItem({id: id(4), name: 'Beans', unit: 'g'});
  for (const [, json] of sql.matchAll(/'edits', .*?'(\{.*\})'/g)) {
    const {route, args: body, key, tried} = JSON.parse(json);
    const headers = {'idempotency-key': key};
    if (tried) await shop.call(route, {body, headers});
  }
  return {shop, milk, beans, sql: sql.replaceAll('OWNER', owner.id)};
}
