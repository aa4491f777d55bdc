/** Ways to make a page's calls to its host slow or fail, and to act on it as a finger does. */
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

const stepOf = request => request.method() === 'POST' && request.postDataJSON().step.name;

/** Starves each call of a step of its file, so that it stays under way until `release` is called. */
export async function holdStep(page, name) {
  const held = new Set();
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/api/calls/**', async route => {
    const request = route.request();
    if (stepOf(request) === name) {
      held.add(request.url());
    } else if (request.method() === 'PUT' && held.has(request.url().split('/file')[0])) {
      await released;
    }
    await route.fallback();
  });
  return release;
}

/** Fails the next job with `code`, once `when` has resolved. */
export async function failNextJob(page, code, when) {
  let failed = false;
  await page.route('**/api/calls/*', async route => {
    if (failed || stepOf(route.request()) !== 'produce') {
      return route.fallback();
    }
    failed = true;
    await when;
    await route.fulfill({ body: `${JSON.stringify({ failure: code })}\n` });
  });
}

/** Drops files on the page, which is how the desktop run takes a share. */
export const drop = (page, ...paths) =>
  page.evaluate(
    files => {
      const dataTransfer = new window.DataTransfer();
      for (const [name, base64] of files) {
        const bytes = Uint8Array.from(window.atob(base64), letter => letter.charCodeAt(0));
        dataTransfer.items.add(new File([bytes], name));
      }
      window.dispatchEvent(new window.DragEvent('drop', { dataTransfer }));
    },
    paths.map(path => [basename(path), readFileSync(path, 'base64')]),
  );

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/**
 * Taps `first`, and taps whatever is then at the middle of `second` as soon as that has appeared.
 * The page does it, so that a slow test machine cannot make the second tap a late one.
 */
export async function tapInHaste(app, first, second) {
  await app.settled();
  const landed = app.page.evaluate(
    label =>
      new Promise(resolve => {
        const watch = new window.MutationObserver(() => {
          const button = [...document.querySelectorAll('[role=button]')].find(
            each => each.textContent.endsWith(label) && !each.closest('[aria-hidden="true"]'),
          );
          if (button?.checkVisibility()) {
            watch.disconnect();
            const { x, y, width, height } = button.getBoundingClientRect();
            const under = document.elementFromPoint(x + width / 2, y + height / 2);
            under.click();
            resolve(under.dataset.testid);
          }
        });
        watch.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    second,
  );
  await (typeof first === 'function' ? first() : app.tap(first));
  return landed;
}
