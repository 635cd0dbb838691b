import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {clientOf, testClock} from '../harness';
import {emptyStorage} from '../storage';

/** Starts the bundled command line with these settings and no others. `prefix` is shell code to run first. */
export function launch(args, env, {prefix = ''} = {}) {
  const child = spawn(
    'sh',
    [
      '-c',
      `${prefix} exec "$@"`,
      'sh',
      process.execPath,
      process.env.TEST_CLI,
      ...args,
    ],
    {env: {PATH: process.env.PATH, PORT: '0', ...env}},
  );
  const running = {
    child,
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return running.exited;
    },
    /** The first match in its output, once there is one. */
    printed: pattern =>
      new Promise((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(running.output);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match[1] ?? match[0]);
        };
        child.stdout.on('data', look);
        look();
        running.exited.then(() => reject(new Error(running.output)));
      }),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (running.output += text));
  onTestFinished(() => running.stop('SIGKILL'));
  return running;
}

export async function runCli(args, env, input = '') {
  const running = launch(args, env);
  running.child.stdin.on('error', () => {}).end(input);
  return {code: await running.exited, output: running.output};
}

/** The settings of an empty database that lasts for this test. */
export async function storageForTest() {
  const storage = await emptyStorage();
  onTestFinished(storage.remove);
  return storage.env;
}

/** `serve` in a process of its own, with the harness's client. After `start`, its clients follow it. */
export async function serveProcess(env, options?) {
  const server = clientOf({
    clock: testClock(),
    async register({email, password}) {
      const {code, output} = await runCli(
        ['owner', 'add', email],
        env,
        `${password}\n`,
      );
      if (code !== 0) throw new Error(output);
      return {};
    },
    async start(startOptions?) {
      server.process = launch(
        ['serve'],
        {REQUESTS_PER_MINUTE: '10000000', ...env},
        startOptions,
      );
      server.url = await server.process.printed(/listening at ([^"]+)"/);
    },
  });
  await server.start(options);
  return server;
}

/** A connected socket that notes what it hears. It rejects if the server refuses it. */
export async function listen(url, token) {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  socket.heard = {changed: [], alert: []};
  socket.onAny((event, data) => socket.heard[event].push(data));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return socket;
}

export const PATIENTLY = {timeout: 30_000};
