import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useAppNavigation} from '../../utils/navigation';
import {useHoldScreen} from '../../utils/useHoldScreen';
import {Button} from '../ui/Button';
import {FormFieldsContext} from '../ui/formFields';
import {Column} from '../ui/Layout';
import {Page} from './Page';
import type {PageProps} from './PageFrame';
import {confirmDiscard, SaveBar, type Saving} from './SaveBar';
import {useSaving} from './useSaving';

interface Props extends Saving, Pick<PageProps, 'actions'> {
  title: string;
  children: ReactNode;
  /** Pinned above Save: a running total, say. */
  summary?: ReactNode;
  /** A red button at the end of the form. Like `onSave`, it may throw, and leaves without a question. */
  remove?: {label: string; onPress: () => unknown};
}

export function FormPage({
  title,
  actions,
  summary,
  remove,
  children,
  ...saving
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const {dirty} = saving;
  const {action, fields, scrollRef, submit} = useSaving(saving);
  useHoldScreen({busy: action.busy, dirty});
  usePreventRemove(dirty, async ({data}) => {
    if (action.isRunning() || (await confirmDiscard(action)))
      navigation.dispatch(data.action);
  });
  return (
    <Page
      title={title}
      actions={actions}
      scrollRef={scrollRef}
      backDisabled={action.busy}
      footer={
        <>
          {summary}
          <SaveBar {...saving} action={action} onSave={submit} />
        </>
      }>
      <Column gap="lg">
        <FormFieldsContext value={fields}>{children}</FormFieldsContext>
        {remove && (
          <Button
            destructive
            variant="outline"
            label={remove.label}
            disabled={action.busy}
            onPress={() => action.run(remove.onPress)}
          />
        )}
      </Column>
    </Page>
  );
}
