import {toIso, type WasteInput} from '@coffee/domain';
import {useSave, useShop} from '../../../store';
import {toast} from '../../../utils/toast';
import {useFirstTry} from '../useFirstTry';

/** Saves some waste, then shows `message` with one Undo for all of it. */
export function useRecordWaste(): (
  input: Omit<WasteInput, 'id'>,
  message: string,
) => Promise<void> {
  const save = useSave();
  const firstTry = useFirstTry();
  const {shop} = useShop();
  return async (typed, message) => {
    const input = {...typed, at: typed.at ?? toIso(firstTry())};
    const {id, reply} = await save('createWaste', input);
    const waste = reply ?? {...input, id, shopId: shop.id, version: 1};
    toast(message, {
      label: 'Undo',
      onPress: () => save('undoWaste', {}, waste),
    });
  };
}
