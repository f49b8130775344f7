import { startTestServer } from '../../support/testServer.js';

/** Starts one server for the enclosing file or describe block. The result is filled in `beforeAll`. */
export const setUpServer = options => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.setTime(null));
  afterAll(() => server.close());
  return server;
};
