import { test as baseTest, expect } from '@playwright/test';
import { createPreviewHandler } from '../../support/browser.js';
import { startTestServer } from '../../support/testServer.js';
import { createPhone } from './phone.js';

// Chromium logs this for every refused or cut request, which the tests cause on purpose.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

const watchForProblems = (page, problems) => {
  page.on('pageerror', error =>
    problems.push(`Uncaught error: ${error.stack}`),
  );
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      !NETWORK_LOG.test(message.text()) &&
      problems.push(`Console error: ${message.text()}`),
  );
  page.on(
    'response',
    response =>
      response.status() === 500 &&
      problems.push(`Status 500: ${response.url()}`),
  );
  page.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      problems.push(`Request to another host: ${request.url()}`);
  });
};

export const test = baseTest.extend({
  /** Options of `startTestServer`, such as `{ template: 'demo' }`. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      createPageHandler: createPreviewHandler,
      ...serverOptions,
    });
    await provide(server);
    await server.close();
  },

  /** `openPhone({ member, time, ...contextOptions })` opens a phone with its own storage, signed in as `member`. */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const problems = [];
    await provide(async ({ member, time, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      watchForProblems(page, problems);
      if (time) await page.clock.setSystemTime(time);
      const phone = createPhone(page, server);
      await phone.openApp();
      if (member) await phone.signIn(member.email);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
