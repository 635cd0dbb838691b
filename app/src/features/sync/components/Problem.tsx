import type {ReactElement} from 'react';
import {Button, Column, KeyValue, Notice} from '../../../components';
import {isDelete, type Edit} from '../../../services/sync/edit';
import {setsCounts} from '../../../services/sync/resolutions';
import {useAction} from '../../../utils/useAction';
import {Photo} from '../../photos';
import {useChoices} from '../useChoices';
import {compare, factsOf} from '../wording';
import {NONE, type Words} from '../wording/words';
import {Versions} from './Versions';

function reasonOf(edit: Edit): string {
  const {code, message = '', fields} = edit.problem ?? {};
  if (code === 'version_conflict') {
    return setsCounts(edit)
      ? 'These items were also counted on another device. Choose which counts stand; your other counts are kept either way.'
      : 'This was changed on another device too. Choose which version to keep.';
  }
  if (code === 'draft_exists') return 'Another device started a count first.';
  if (edit.record && (code === 'not_found' || code === 'deleted')) {
    return 'This was deleted on another device before your edit arrived.';
  }
  // The server's own message names fields as a program knows them.
  return fields ? [...new Set(Object.values(fields))].join('\n') : message;
}

/** Why an edit waits for the owner, what it holds, and what can be done with it. */
export function Problem({
  edit,
  words,
}: {
  edit: Edit;
  words: Words;
}): ReactElement {
  const action = useAction();
  const choices = useChoices(edit);
  const conflict = edit.problem?.code === 'version_conflict';
  return (
    <Column>
      <Notice tone="warning" message={reasonOf(edit)} />
      {conflict ? (
        <Versions
          rows={compare(edit, words).filter(
            row => row.differs || row.mine.text !== NONE,
          )}
          mineLabel={isDelete(edit) ? 'When you deleted it' : 'Yours'}
        />
      ) : (
        <Column gap="xs">
          {factsOf(edit, words)
            .filter(({text}) => text !== NONE)
            .map(({label, text, photoUrl}, index) => (
              <Column key={index} gap="xs">
                <KeyValue label={label} value={text} />
                {photoUrl ? (
                  <Photo photoUrl={photoUrl} width="100%" height={96} />
                ) : null}
              </Column>
            ))}
        </Column>
      )}
      {action.error ? <Notice tone="negative" message={action.error} /> : null}
      <Column gap="sm">
        {choices.map(({label, destructive, run}, index) => (
          <Button
            key={label}
            label={label}
            destructive={destructive}
            variant={index > 0 || destructive ? 'outline' : 'solid'}
            disabled={action.busy}
            onPress={() => action.run(run)}
          />
        ))}
      </Column>
    </Column>
  );
}
