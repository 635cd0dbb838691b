import {nameKey, type Match} from '@coffee/domain';
import type {PickerOption} from '../../components';
import type {Menu} from './useMenu';

/** What a name of the service's can be matched to. */
export function matchChoices(
  {kind, productId}: Pick<Match, 'kind' | 'productId'>,
  {products, options}: Menu,
): PickerOption<Match['to']>[] {
  switch (kind) {
    case 'product':
      return [
        ...products.map(({id, name}) => ({value: id, label: name})),
        {value: null, label: 'Nothing from stock'},
      ];
    case 'option':
      return [
        ...options.map(({id, name, group}) => ({
          value: id,
          label: name,
          detail: group,
        })),
        {value: null, label: 'No change to the recipe'},
      ];
    case 'size':
      return [
        ...(products.find(({id}) => id === productId)?.sizes ?? []).map(
          ({label}) => ({
            value: nameKey(label),
            label,
          }),
        ),
        {value: null, label: 'The product’s own recipe'},
      ];
  }
}
