import type {ImportQuestion} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Column, ListRow, RowGroup, Text} from '../../../components';
import type {Answer} from '../useImport';

interface Props {
  question: ImportQuestion;
  onAnswer: (answer: Answer) => void;
}

export function QuestionCard({question, onAnswer}: Props): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="title" bold role="heading" aria-level={2}>
        {question.text}
      </Text>
      <Text variant="label" tone="muted">
        {question.hint}
      </Text>
      <RowGroup>
        {question.answers.map(answer => (
          <ListRow
            key={JSON.stringify(answer.choices)}
            title={answer.label}
            titleTone="accent"
            subtitle={answer.detail}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
