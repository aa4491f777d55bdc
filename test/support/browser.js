import { chromium } from 'playwright-core';

export const launchBrowser = () => chromium.launch({ executablePath: process.env.CHROMIUM });

/** Opens the app at phone size. `problems` gathers page errors, and requests that leave the host. */
export async function openApp(browser, host, options = {}) {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, ...options });
  context.setDefaultTimeout(90_000);
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', error => problems.push(String(error)));
  page.on('dialog', dialog => dialog.accept());
  context.on('request', request => {
    const url = request.url();
    if (!url.startsWith('data:') && !url.replace(/^blob:/, '').startsWith(host.url)) {
      problems.push(`A request left loopback: ${url}`);
    }
  });
  // The page's own policy stops such a request before it is made, and says so here.
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      problems.push(message.text());
    }
  });

  // Covered screens stay in the page, hidden from roles but not from a search by text.
  const inView = locator => locator.and(page.locator(':not([aria-hidden="true"] *)')).first();
  const app = {
    page,
    problems,
    text: text => inView(page.getByText(text).filter({ visible: true })),
    label: label => inView(page.getByLabel(label)),
    button: name => page.getByRole('button', { name, exact: true }),
    tap: (name, role = 'button') =>
      page
        .getByRole(role, { name, exact: role === 'button' })
        .first()
        .click(),
    tab: name => page.getByRole('tab', { name }).click(),
    heading: name => page.getByRole('heading', { name, exact: true }).waitFor(),
    async pick(file) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(/Choose a video/);
      await (await chooser).setFiles(file);
    },
    async start(file, preset) {
      await app.pick(file);
      await app.heading('Compress');
      if (preset) {
        await app.tap(preset, 'radio');
      }
      await app.tap('Compress');
    },
    async compress(file, preset) {
      await app.start(file, preset);
      await app.heading('Result');
    },
    underWay: () =>
      page.waitForFunction(
        () => document.querySelector('[aria-label=Progress]')?.getAttribute('aria-valuenow') > 0,
      ),
    /** Plays the preview, and gives the size of the picture once it is moving. */
    async play() {
      await app.tap('Play');
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.1);
      return page.locator('video').evaluate(video => [video.videoWidth, video.videoHeight]);
    },
    close: () => context.close(),
  };
  await page.goto(host.url);
  await app.heading('Video Compressor');
  return app;
}
