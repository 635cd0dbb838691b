import {isCountEdit} from '../../services/sync/areas/counts';
import {
  followersOf,
  isCreate,
  isDelete,
  isPatch,
  siblingOf,
  targetOf,
  type Edit,
} from '../../services/sync/edit';
import type {Workspace} from '../../services/sync/workspace';
import {useShop} from '../../store';
import {useWorkspace} from '../../store/session';
import {confirm} from '../../utils/dialog';
import {useAppNavigation} from '../../utils/navigation';
import {plural} from '../../utils/plural';
import {wordingOf} from './wording';

export interface EditChoice {
  label: string;
  destructive?: boolean;
  run: () => unknown;
}

export async function discardAfterAsking(
  {outbox, resolve}: Workspace,
  edit: Edit,
): Promise<void> {
  const later = isCreate(edit) ? followersOf(edit, outbox.edits()).length : 0;
  const lost = isCountEdit(edit) ? 'The counts you typed' : 'What you entered';
  const agreed = await confirm({
    title: 'Discard this edit?',
    message:
      (edit.tried
        ? 'It will not be sent again. It may have reached the server already, so look before you enter it anew.'
        : `${lost} will be lost.`) +
      (later > 0
        ? ` Discarding it also drops ${plural(later, 'later edit')} of it.`
        : ''),
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (agreed) await resolve.discard(edit.key);
}

/** What the owner can do about an edit's problem, the likeliest first. */
export function useChoices(edit: Edit): EditChoice[] {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const {shop} = useShop();
  const {resolve, outbox} = workspace;
  const code = edit.problem?.code ?? '';
  const choice = (label: string, name: keyof typeof resolve): EditChoice => ({
    label,
    run: () => resolve[name](edit.key),
  });

  if (code === 'version_conflict') {
    return [
      choice(isDelete(edit) ? 'Delete it anyway' : 'Keep mine', 'keepMine'),
      choice('Keep the server’s', 'keepTheirs'),
    ];
  }

  const gone = edit.record && ['not_found', 'deleted'].includes(code);
  const {openForm} = wordingOf(edit);
  const correct = (): void => {
    outbox.state.setState({correcting: edit.key, asking: undefined});
    openForm?.(navigation, targetOf(edit).id ?? '');
  };
  const remedies = (): EditChoice[] => {
    if (code === 'draft_exists') {
      return [choice('Add my counts to that one', 'moveCounts')];
    }
    if (isCountEdit(edit) && (gone || code === 'count_finished')) {
      const typed = [edit, ...followersOf(edit, outbox.edits())].some(
        one => isCountEdit(one) && one.args.lines?.length,
      );
      return typed
        ? [choice('Start a new count with these', 'moveCounts')]
        : [];
    }
    if (gone) {
      return isPatch(edit) && siblingOf(edit, 'create')
        ? [choice('Save as new', 'saveAsNew')]
        : [];
    }
    if (isCountEdit(edit) && code === 'unit_changed') {
      return [choice('Send the other counts', 'dropRefusedItem')];
    }
    if (code === 'edit_window_closed') return [];
    const again = choice('Send again', 'sendAgain');
    if (!openForm || isDelete(edit) || edit.tried || edit.shopId !== shop.id) {
      return [again];
    }
    const needsRetyping = ['currency_changed', 'unit_changed'].includes(code);
    return [
      {label: 'Correct', run: correct},
      ...(needsRetyping ? [] : [again]),
    ];
  };
  return [
    ...remedies(),
    {
      label: 'Discard',
      destructive: true,
      run: () => discardAfterAsking(workspace, edit),
    },
  ];
}
