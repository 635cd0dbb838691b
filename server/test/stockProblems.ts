import {viewShop} from '../src/scope/shop';
import {verifyStock} from '../src/verify/stock';

/** What `verify` finds wrong with a shop's stock. */
export async function stockProblems(server, shop) {
  const problems = [];
  await viewShop(
    server.services,
    {ownerId: shop.owner.id, shopId: shop.id},
    scope => verifyStock(scope, problem => problems.push(problem)),
  );
  return problems;
}
