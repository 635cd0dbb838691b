export interface CategoryRow {
  shop: number;
  id: string;
  name: string;
  position: number;
  version: number;
}

export interface ProductRow {
  shop: number;
  id: string;
  categoryId: string;
  name: string;
  sortKey: string;
  description: string;
  price: number;
  sizes: string;
  recipe: string;
  photoUrl: string | null;
  available: number;
  version: number;
}

/** What one product sold on one day without a recipe. */
export interface UnrecipedDayRow {
  shop: number;
  day: string;
  productId: string;
  name: string;
  qty: number;
  sales: number;
}

export interface MenuTables {
  categories: CategoryRow;
  products: ProductRow;
  unrecipedDays: UnrecipedDayRow;
}
