import {act, cleanup, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {engine} from '../../src/services/engine';
import {queryClient} from '../../src/services/queries';
import {openSqlite} from '../../src/services/storage/sqlite';
import {useStartUp} from '../../src/store/session';
import {useQuestions} from '../../src/utils/dialog';
import {dismissToast} from '../../src/utils/toast';
import {serverForTests} from './server';
import {setConnected} from './standIns/network';
import {notifications} from './standIns/notifications';

export {notifications};

/** Ends the app as the system would: only the disk and the keychain remain. */
async function kill() {
  cleanup();
  await engine.stop();
  queryClient.clear();
  useStartUp.setState({status: 'opening'});
  useQuestions.setState([], true);
  dismissToast();
}

/** The whole app on one phone, against the real server. Call it once, at the top of a test file. */
export function phoneForTests(serverOptions = {}) {
  const server = serverForTests(serverOptions);

  // Real I/O ends whenever it does, outside any `act`.
  beforeAll(() => {
    const report = console.error;
    jest.spyOn(console, 'error').mockImplementation((...message) => {
      if (!String(message[0]).includes('not wrapped in act'))
        report(...message);
    });
  });

  afterEach(async () => {
    cleanup();
    await engine.signOut();
    await kill();
    setConnected(true);
    engine.connection.reached();
    Object.assign(notifications, {permission: 'granted', shown: []});
  });

  return {
    server,
    /** Opens the app, signed in as the owner of a shop from `server().addShop()`, or else signed out. */
    async open(shop?) {
      await engine.start(await openSqlite());
      await engine.setServerUrl(server().url);
      if (shop) {
        const {email, password} = shop.owner;
        const {data} = await engine.session.send('login', {email, password});
        await engine.signIn(data);
      }
      await engine.stop();
      render(<App />);
      if (shop) await screen.findByLabelText(`${shop.name}, switch shop`);
    },
    async restart() {
      await kill();
      render(<App />);
    },
    setOnline: (online: boolean) => act(async () => setConnected(online)),
  };
}
