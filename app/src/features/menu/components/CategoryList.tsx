import type {MenuCategory, Product} from '@coffee/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {EmptyState, PageFrame, Text} from '../../../components';
import {useSave} from '../../../store';
import {choose, confirm, inform} from '../../../utils/dialog';
import {messageOf} from '../../../utils/errors';
import {plural} from '../../../utils/plural';
import {space} from '../../../utils/theme';
import {CategoryRow} from './CategoryRow';
import {CategorySheet} from './CategorySheet';

interface Props {
  categories: MenuCategory[];
  products: readonly Product[];
  toolbar: ReactNode;
}

export function CategoryList({
  categories,
  products,
  toolbar,
}: Props): ReactElement {
  const save = useSave();
  const [sheet, setSheet] = useState<{category?: MenuCategory}>();
  // A dropped row stays put while its new place is saved.
  const [dropped, setDropped] = useState<MenuCategory[]>();
  const shown = dropped ?? categories;
  const countIn = ({id}: MenuCategory): number =>
    products.filter(product => product.categoryId === id).length;
  const add = {label: 'Add category', onPress: () => setSheet({})};

  async function move(from: number, to: number): Promise<void> {
    if (from === to) return;
    const order = [...shown];
    order.splice(to, 0, ...order.splice(from, 1));
    setDropped(order);
    await save('orderCategories', {ids: order.map(({id}) => id)}).catch(error =>
      inform('The order was not saved', messageOf(error)),
    );
    setDropped(current => (current === order ? undefined : current));
  }

  async function remove(category: MenuCategory): Promise<void> {
    const refused = `${category.name} cannot be deleted`;
    const held = countIn(category);
    if (held > 0) {
      return inform(
        refused,
        `It still holds ${plural(held, 'product')}. Move or delete ${held === 1 ? 'that' : 'those'} first.`,
      );
    }
    const sure = await confirm({
      title: `Delete ${category.name}?`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await save('deleteCategory', {}, category).catch(error =>
      inform(refused, messageOf(error)),
    );
  }

  async function offerChoices(category: MenuCategory): Promise<void> {
    const at = shown.indexOf(category);
    const moves = [
      {label: 'Move up', to: at - 1},
      {label: 'Move down', to: at + 1},
    ].filter(({to}) => shown[to]);
    const act = await choose<() => unknown>({
      title: category.name,
      choices: [
        {label: 'Rename', value: () => setSheet({category})},
        ...moves.map(({label, to}) => ({label, value: () => move(at, to)})),
        {label: 'Delete', value: () => remove(category), destructive: true},
      ],
    });
    act?.();
  }

  return (
    <>
      <PageFrame toolbar={toolbar} add={shown.length > 0 ? add : undefined}>
        {({contentContainerStyle}) => (
          <DraggableFlatList
            data={shown}
            keyExtractor={category => category.id}
            containerStyle={styles.list}
            contentContainerStyle={contentContainerStyle}
            onDragEnd={({from, to}) => move(from, to)}
            ListFooterComponent={
              shown.length > 1 ? (
                <Text variant="label" tone="muted" style={styles.hint}>
                  Customers see them in this order. Drag a handle to change it.
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="category"
                title="No categories yet"
                message="Group your menu, such as Coffee, Tea and Pastries."
                action={add}
              />
            }
            renderItem={({item, drag, isActive}) => (
              <CategoryRow
                category={item}
                productCount={countIn(item)}
                lifted={isActive}
                onDrag={drag}
                onPress={() => offerChoices(item)}
              />
            )}
          />
        )}
      </PageFrame>
      {sheet && (
        <CategorySheet {...sheet} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  hint: {paddingTop: space.xs},
});
