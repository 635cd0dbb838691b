/** A shop with one stock item, and short ways to move it. */
export async function stockedShop(server, fields = {}) {
  const shop = await server.addShop();
  const {id: itemId} = await shop.addItem(fields);
  const drop = await shop.addProduct({
    name: 'Drop',
    price: 1,
    recipe: [{itemId, qtyPerPortion: 0.1}],
  });
  const shot = await shop.addProduct({
    name: 'Shot',
    price: 1,
    recipe: [{itemId, qtyPerPortion: 1}],
  });
  return {
    ...shop,
    itemId,
    held: () => shop.item({id: itemId}),
    receive: (qty, unitCost, more?) =>
      shop.deliver([{itemId, qty, unitCost}], more),
    use: (qty, placedAt?) =>
      shop.sell(
        qty < 1 ? drop : shot,
        qty < 1 ? qty * 10 : qty,
        placedAt && {placedAt},
      ),
    move: (qty, reason, more?) =>
      shop.create('createMovement', {itemId, qty, reason, ...more}),
    movements: async () =>
      (await shop.call('listMovements', {query: {itemId}})).items,
    report: (day = shop.today()) =>
      shop.call('getStockReport', {query: {from: day, to: day}}),
    expenses: async (day = shop.today()) =>
      (await shop.call('getFinanceReport', {query: {from: day, to: day}}))
        .expenses,
  };
}
