import type {ReactElement} from 'react';
import {useOpened} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {OptionForm} from '../components/OptionForm';
import {WithMenu} from '../components/WithMenu';

export function OptionEditorScreen(): ReactElement {
  const {id} = useParams<'OptionEditor'>() ?? {};
  const saved = useOpened('getOption', id ? {id} : null);
  const title = id ? 'Edit option' : 'Add option';
  return (
    <WithMenu title={title} record={id ? saved : undefined}>
      {menu => <OptionForm title={title} option={saved.data} menu={menu} />}
    </WithMenu>
  );
}
