/** The real server, started for one test file. It is the one of server/test/harness.ts. */
export function serverForTests(options = {}) {
  let server;
  beforeAll(async () => {
    const {startTestServer} = await globalThis.outside.loadHarness();
    server = await startTestServer(options);
  });
  afterAll(() => server.stop());
  return () => server;
}
