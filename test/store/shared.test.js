import { selectOpenDraft } from '../../src/store/draft';
import { draftOrdered } from '../../src/store/queue/ordering';
import { stopRequested } from '../../src/store/queue/queue';
import { chooseToolForShared, dismissShared, selectShared } from '../../src/store/shared';
import { HANG, launch, TO_MP3 } from '../support/store';

const named = (...names) => names.map(name => ({ name }));
const offered = app => selectShared(app.state())?.map(file => file.name) ?? null;

test('a share at a cold start outlasts the launch, and goes to the tool that is chosen', async () => {
  const app = await launch(undefined, ({ device }) => device.shareIn(named('a.mp4', 'b.mp4')));
  expect(offered(app)).toEqual(['a.mp4', 'b.mp4']);
  app.dispatch(chooseToolForShared('audio'));
  await app.until(selectOpenDraft);
  app.dispatch(draftOrdered(TO_MP3));
  await app.ending();
  expect(app.summary().done.map(job => job.sourceName)).toEqual(['a.mp4', 'b.mp4']);
  app.goHome();
  expect([offered(app), app.device.released()]).toEqual([null, app.device.handedOver]);
});

test('shares during a form and during a job wait, say so, and are offered in turn', async () => {
  const app = await launch();
  await app.pick([{ runs: [HANG] }]);
  app.device.shareIn(named('a'));
  expect(offered(app)).toBeNull();
  app.dispatch(draftOrdered(TO_MP3));
  await app.underWay();
  app.goHome();
  app.device.shareIn(named('b', 'c'));
  app.dispatch(chooseToolForShared('compress'));
  expect([offered(app), app.state().draft.status]).toEqual([null, 'none']);
  expect(app.state().message).toBe('3 shared videos will wait until you finish here.');

  app.dispatch(stopRequested());
  await app.ending();
  expect([offered(app), app.device.released()]).toEqual([['a'], []]);
  app.dispatch(dismissShared());
  expect([offered(app), app.device.released()]).toMatchObject([['b', 'c'], named('a')]);
});

test('Trim takes one of several, and the others are offered again', async () => {
  const app = await launch();
  app.device.shareIn(named('a', 'b'));
  [1, 2].forEach(() => app.dispatch(chooseToolForShared('trim')));
  expect((await app.until(selectOpenDraft)).items).toMatchObject(named('a'));
  app.goHome();
  expect([offered(app), app.device.released()]).toMatchObject([['b'], named('a')]);
});

test.each([
  ['TOO_MANY', Array(201).fill({})],
  ['SOURCE_GONE', [{ code: 'SOURCE_GONE' }]],
  ['PHOTO', [{ unreadable: 'PHOTO' }]],
])('what is shared is refused as a pick is, and released: %s', async (code, files) => {
  const app = await launch();
  app.device.shareIn(files);
  app.dispatch(chooseToolForShared('convert'));
  expect(await app.until(({ draft }) => draft.code)).toBe(code);
  expect([offered(app), app.device.released()]).toEqual([null, app.device.handedOver]);
});
