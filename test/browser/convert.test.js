import { rmSync } from 'node:fs';
import { browserSession } from '../support/browserSession';
import { clip, H264, picture, plainClip, tone } from '../support/clips';
import { estimate, isChosen, run } from '../support/forms';

const session = browserSession();

const PREVIEW_COPY = 'A small preview copy, up to 30 s.';
const playing = app => app.page.locator('video').evaluate(video => video.src);

test('acceptance check 5: a WEBM has the size of its source, and plays in the preview', async () => {
  const { app } = session;
  await app.form(plainClip(), 'Convert');
  await app.tap('WEBM', 'radio');
  await app.text('WEBM plays in browsers').waitFor();
  await app.text('The picture is encoded').waitFor();
  const { job, video } = await run(session, 'Convert');
  expect(job.outputName).toMatch(/\.webm$/);
  expect(video).toMatchObject({ codec_name: 'vp9', width: 640, height: 360 });
  expect(await app.play()).toEqual([640, 360]);
  expect(await playing(app)).toContain('.webm');
});

test('acceptance check 5: where the player refuses WEBM, a preview copy plays and is then removed', async () => {
  const { app, host } = session;
  await app.page.route(/\.webm$/, route => route.fulfill({ status: 415 }));
  await app.form(plainClip(), 'Convert');
  await app.tap('WEBM', 'radio');
  const { job } = await run(session, 'Convert');
  expect(await app.play()).toEqual([640, 360]);
  await app.text(PREVIEW_COPY).waitFor();

  const copy = await playing(app);
  const opens = () =>
    app.page.evaluate(
      src =>
        new Promise(resolve =>
          Object.assign(document.createElement('video'), {
            onloadedmetadata: () => resolve(true),
            onerror: () => resolve(false),
            src,
          }),
        ),
      copy,
    );
  expect(await opens()).toBe(true);
  await app.tap('Done');
  await app.heading('Video Compressor');
  expect([await opens(), host.list('.scratch'), host.list('outputs')]).toEqual([
    false,
    [],
    [job.outputName],
  ]);
});

test('the form says that a copy is instant, and Mute lowers the estimate and drops the sound', async () => {
  const { app } = session;
  await app.form(plainClip(), 'Convert');
  await app.tap('MOV', 'radio');
  await app.text('Instant, no quality lost.').waitFor();
  const withSound = await estimate(app);
  await app.tap('Mute', 'switch');
  expect(await estimate(app)).not.toBe(withSound);
  const { job, streams } = await run(session, 'Convert');
  expect([job.copied, streams.map(stream => stream.codec_name)]).toEqual([true, ['h264']]);
});

test('a source that the player cannot play gets a preview copy too', async () => {
  const { app } = session;
  await app.form(clip('old.avi', picture('320x180'), '-t 2 -c:v mpeg4'), 'Convert');
  expect(await app.play()).toEqual([320, 180]);
  await app.text(PREVIEW_COPY).waitFor();
});

test('Play on a file that was deleted names that cause', async () => {
  const { app } = session;
  await app.form(plainClip(), 'Convert');
  rmSync((await run(session, 'Convert')).file);
  await app.tap('Play');
  await app.text('moved or deleted').waitFor();
});

test.each([
  ['a.mkv', '-disposition:a:1 0', 'Only track 1 is kept.', 'Track 1'],
  ['a.mov', '-disposition:a default', 'Tracks 1 and 2 are mixed.', 'Mixed'],
])(
  'of the two sound tracks of %s, the form says what is kept, and offers the choice',
  async (name, marks, notice, usual) => {
    const { app } = session;
    const maps = '-t 1 -map 0 -map 1 -map 2 -c:a aac -ac:a:1 2';
    await app.form(clip(name, picture('320x180'), tone(), tone(880), maps, marks, H264), 'Convert');
    await app.text(notice).waitFor();
    expect(await isChosen(app, usual)).toBe(true);
    await app.tap('Track 2', 'radio');
    await app.text('Only track 2 is kept.').waitFor();
    const { job, streams } = await run(session, 'Convert');
    expect([job.request.settings.track, streams]).toMatchObject([2, [{}, { channels: 2 }]]);
  },
);
