import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {useEffect} from 'react';
import {lookForAlerts} from '../../services/alerts/gateway';
import {engine} from '../../services/engine';
import {startUp} from '../../store/session';

const TASK = 'outbox-and-alerts';
/** The shortest that Android allows. The system may wait much longer. */
const EVERY_MINUTES = 15;

// Defined as the bundle loads, since the system may start the app for this alone, with no screen.
defineTask(TASK, async () => {
  try {
    await startUp();
    await engine.connection.probe();
    await engine.session.settle();
    const {workspace} = engine.state.getState();
    if (workspace) {
      // The outbox goes first, since its edits may raise alerts.
      await workspace.flush();
      await lookForAlerts();
    }
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

/** Asks the system to wake the app now and then, to send the outbox and look for alerts. */
export function useBackgroundWork(): void {
  useEffect(() => {
    registerTaskAsync(TASK, {minimumInterval: EVERY_MINUTES});
  }, []);
}
