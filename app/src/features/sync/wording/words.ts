import type {ReplyOf} from '@coffee/domain';
import type {IconName} from '../../../components';
import type {EditRoute} from '../../../services/api/routes';
import type {Edit} from '../../../services/sync/edit';
import type {Navigation} from '../../../utils/navigation';

/** Figures and names as the edit's own shop shows them. */
export interface Words {
  money: (minor: number) => string;
  time: (at: number | string) => string;
  itemName: (itemId: string) => string;
  quantity: (qty: number, unitOrItemId: string) => string;
  categoryName: (categoryId: string) => string;
  areaName: (areaId: string) => string;
  productName: (productId: string) => string;
}

export interface Fact {
  label: string;
  text: string;
  photoUrl?: string;
}

export interface Wording<N extends EditRoute> {
  icon: IconName;
  /** What the owner did: "Add expense". */
  action: string;
  /** Which record, and how much: "Rent, €12.50". */
  subject: (record: ReplyOf<N>, words: Words, edit: Edit<N>) => string;
  /** A version of the record, field by field. Optional fields may be missing from a new one. */
  facts?: (record: ReplyOf<N>, words: Words) => Fact[];
  /** Opens the form that corrects it. */
  openForm?: (navigation: Navigation, id: string) => void;
}

export type Wordings = {[N in EditRoute]?: Wording<N>};

export const NONE = '—';

export const photoFact = (photoUrl: string | null | undefined): Fact => ({
  label: 'Photo',
  text: photoUrl ? 'Attached' : NONE,
  photoUrl: photoUrl ?? undefined,
});

export const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');
