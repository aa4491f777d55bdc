import { browserSession } from '../support/browserSession';
import { largeClip, plainClip } from '../support/clips';

const session = browserSession({ autoOpen: false });

/** Runs in the page: what is too small to tap, has no name, or reaches past the screen's edge. */
function findFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const nameOf = element => element.ariaLabel || element.textContent;
  const roles = ['button', 'radio', 'switch', 'tab', 'slider'].map(role => `[role=${role}]`);
  const targets = shown(`button,${roles}`).filter(element => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 47.5 || !nameOf(element);
  });
  const texts = shown('[dir=auto]').filter(element => {
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > window.innerWidth;
  });
  return [...targets, ...texts].map(element => nameOf(element) || element.outerHTML);
}

test('at 320 dp every target is 48 dp and named, and no text leaves the screen', async () => {
  const { app } = await session.open(undefined, {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  const check = async heading => {
    await app.heading(heading);
    expect([heading, await app.page.evaluate(findFaults)]).toEqual([heading, []]);
  };
  await check('Video Compressor');
  await app.start(largeClip());
  await check('Compressing');
  await app.tap('Cancel');
  await app.tap('Custom', 'radio');
  await check('Compress');
  await app.tap('Back');
  await app.compress(plainClip(`${'W'.repeat(120)}.mp4`));
  await check('Result');
  await app.tap('Open My Files');
  await check('My Files');
  await app.tab('Settings');
  await check('Settings');
});
