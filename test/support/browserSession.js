import { launchBrowser, openApp } from './browser';
import { startHost } from './host';

/** Gives each test a new host and page, and fails it on a page error or a request off loopback. */
export function browserSession({ autoOpen = true } = {}) {
  let browser;
  const session = {
    async open(hostOptions, pageOptions) {
      session.host = await startHost(hostOptions);
      session.app = await openApp(browser, session.host, pageOptions);
      return session;
    },
  };
  beforeAll(async () => (browser = await launchBrowser()));
  afterAll(() => browser.close());
  beforeEach(() => (autoOpen ? session.open() : undefined));
  afterEach(async () => {
    const { app, host } = session;
    await app.close();
    await host.stop();
    expect(app.problems).toEqual([]);
  });
  return session;
}
