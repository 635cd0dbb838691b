import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {ListPage, Notice} from '../../../components';
import {engine} from '../../../services/engine';
import {stuckKeys} from '../../../services/sync/edit';
import {useOnline, useWaitingEdits} from '../../../store';
import {useWorkspace} from '../../../store/session';
import {useAppNavigation} from '../../../utils/navigation';
import {EditCard} from '../components/EditCard';

export function WaitingEditsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {outbox, flush} = useWorkspace();
  const online = useOnline();
  const edits = useWaitingEdits();
  const stuck = stuckKeys(edits);

  // Back from a form, a refused edit is no longer shown as if it had been saved.
  useFocusEffect(
    useCallback(() => outbox.state.setState({correcting: undefined}), [outbox]),
  );

  async function sendNow(): Promise<void> {
    await engine.connection.probe();
    await flush();
  }

  return (
    <ListPage
      cards
      title="Waiting edits"
      query={{data: edits, isPending: false, error: null, refetch: sendNow}}
      items={[
        ...edits.filter(edit => edit.problem),
        ...edits.filter(edit => !edit.problem),
      ]}
      keyOf={edit => edit.key}
      renderItem={edit => <EditCard edit={edit} held={stuck.has(edit.key)} />}
      header={
        !online &&
        edits.length > stuck.size && (
          <Notice message="These are saved on this device, and are sent in order once the server can be reached." />
        )
      }
      empty={{
        icon: 'cloud-done',
        title: 'Nothing is waiting',
        message: 'Every edit has reached the server.',
        action: {label: 'Done', onPress: () => navigation.goBack()},
      }}
    />
  );
}
