import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from './harness';

export const NOON = '2026-07-15T10:00:00Z';

/** One server for a test file, with its clock set back to a Wednesday noon in Berlin for each test. */
export function serveForTests(options = {}) {
  const holder = {};
  beforeAll(async () => {
    Object.setPrototypeOf(
      holder,
      await startTestServer({now: NOON, ...options}),
    );
  });
  beforeEach(() => holder.clock.set(NOON));
  afterAll(() => holder.stop());
  return holder;
}
