import {searchKey} from '@coffee/domain';
import type {MenuCategory, MenuOption, Product} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {fieldsOf, withArgs, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  removed,
  type Change,
} from './collection';

function categoryChanges(
  edit: Edit,
  _: Surroundings,
  held: readonly MenuCategory[],
): Change<MenuCategory>[] {
  switch (edit.route) {
    case 'createCategory': {
      const position = Math.max(-1, ...held.map(one => one.position)) + 1;
      return [added({...newRecord(edit), position, ...fieldsOf(edit)})];
    }
    case 'updateCategory':
      return [patched(edit)];
    case 'deleteCategory':
      return [removed(edit.args.id)];
    case 'orderCategories': {
      const ids = new Set([...edit.args.ids, ...held.map(one => one.id)]);
      return [...ids].map((id, position) => ({
        id,
        to: one => (one.position === position ? one : {...one, position}),
      }));
    }
    default:
      return [];
  }
}

/** `applyFrom` is no field of the record. */
const withoutDate = <E extends Edit>(edit: E): E =>
  withArgs(edit, {applyFrom: undefined});

function productChanges(edit: Edit): Change<Product>[] {
  switch (edit.route) {
    case 'createProduct':
      return [
        added({
          ...newRecord(edit),
          description: '',
          sizes: [],
          photoUrl: null,
          available: true,
          recipe: [],
          taxRate: null,
          ...fieldsOf(edit),
        }),
      ];
    case 'updateProduct':
      return [patched(withoutDate(edit))];
    case 'deleteProduct':
      return [removed(edit.args.id)];
    default:
      return [];
  }
}

function optionChanges(
  edit: Edit,
  _: Surroundings,
  held: readonly MenuOption[],
): Change<MenuOption>[] {
  switch (edit.route) {
    case 'createOption':
      return [
        added({
          ...newRecord(edit),
          available: true,
          productIds: [],
          add: [],
          replace: [],
          ...fieldsOf(edit),
        }),
      ];
    case 'updateOption':
      return [patched(withoutDate(edit))];
    case 'deleteOption':
      return [removed(edit.args.id)];
    case 'deleteProduct':
      return held
        .filter(option => option.productIds.includes(edit.args.id))
        .map(({id}) => ({
          id,
          to: option => ({
            ...option,
            productIds: option.productIds.filter(one => one !== edit.args.id),
          }),
        }));
    default:
      return [];
  }
}

const byName = (a: string, b: string): number =>
  ascending(searchKey(a), searchKey(b));

const ordering: Area = {
  rules: {
    orderCategories: {
      foldInto: (edit, last) =>
        last.route === edit.route && last.shopId === edit.shopId
          ? withArgs(last, edit.args)
          : undefined,
    },
  },
};

export const menuAreas: Area[] = [
  ordering,
  collection({
    list: 'listCategories',
    get: 'getCategory',
    changes: categoryChanges,
    order: (a, b) => a.position - b.position,
  }),
  collection({
    list: 'listProducts',
    get: 'getProduct',
    changes: productChanges,
    order: (a, b) => byName(a.name, b.name),
  }),
  collection({
    list: 'listOptions',
    get: 'getOption',
    changes: optionChanges,
    order: (a, b) => byName(a.group, b.group) || byName(a.name, b.name),
  }),
];
