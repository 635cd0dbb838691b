import type {ReactElement} from 'react';
import {Button, FilterChip, Row, SaveBar, useFormat} from '../../../components';
import {useAction} from '../../../utils/useAction';
import type {Selection} from '../useFeedbackSelection';

export function FeedbackSelectionBar({
  selection,
}: {
  selection: Selection;
}): ReactElement {
  const format = useFormat();
  const action = useAction();
  const {count, most} = selection;
  return (
    <>
      <Row spread wrap>
        <FilterChip
          label={`Select all ${format.number(most)}`}
          selected={count > 0 && count >= most}
          onPress={selection.toggleAll}
        />
        <Button variant="plain" label="Cancel" onPress={selection.stop} />
      </Row>
      <SaveBar
        action={action}
        saveLabel={
          count > 0
            ? `Mark ${format.number(count)} reviewed`
            : 'Choose ratings to mark'
        }
        saveDisabled={count === 0}
        onSave={selection.markReviewed}
      />
    </>
  );
}
