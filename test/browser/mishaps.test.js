import { spawnSync } from 'node:child_process';
import { renameSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { browserSession } from '../support/browserSession';
import { digest, largeClip, newFolder, plainClip } from '../support/clips';
import { CLI, startHost } from '../support/host';
import { ffmpegsUsing, until } from '../support/wait';

const session = browserSession({ autoOpen: false });

let untouched;
beforeAll(() => (untouched = digest(largeClip())));
afterEach(() => expect(digest(largeClip())).toBe(untouched));

async function openWithOneJob(hostOptions) {
  const { app, host } = await session.open(hostOptions);
  if (hostOptions) {
    host.view = `/proc/${host.pid}/root${host.data}`;
  }
  await app.compress(plainClip('First.mp4'));
  await app.tap('Done');
  return { app, host, first: host.jobs()[0] };
}

async function expectStillPlays(app) {
  await app.tab('My Files');
  await app.tap(/^First_compress.*Done/);
  expect(await app.play()).toEqual([640, 360]);
}

test('a host killed during a job takes FFmpeg with it, and loses no finished job', async () => {
  const { app, host, first } = await openWithOneJob();
  await app.start(largeClip(), 'High Quality');
  await app.underWay();
  // Frozen, FFmpeg cannot end by finishing.
  spawnSync('pkill', ['-STOP', '-f', `ffmpeg .*${host.data}`]);
  await host.stop('SIGKILL');
  await app.text("The video engine isn't running").waitFor();
  await until(() => ffmpegsUsing(host.data).length === 0);

  session.host = await startHost({ data: host.data, port: host.port });
  expect([host.list('.scratch'), host.list('outputs')]).toEqual([[], [first.outputName]]);
  await app.page.reload();
  await app.tab('My Files');
  await app.tap(/^Holiday\.mp4.*Failed/);
  await app.text('The app was closed before this finished.').waitFor();
  await app.tap('Back');
  await expectStillPlays(app);
});

test('a page reloaded during a job stops it', async () => {
  const { app, host } = await session.open();
  await app.start(largeClip(), 'High Quality');
  await app.underWay();
  await app.page.reload();
  await until(() => host.list('.scratch').length === 0 && host.jobs()[0].status === 'failed');
  expect([host.list('outputs'), ffmpegsUsing(host.data)]).toEqual([[], []]);
});

test('an output deleted from outside shows as missing, and offers only Remove', async () => {
  const { app, host } = await openWithOneJob();
  await app.compress(plainClip('Second.mp4'));
  await app.tap('Done');
  const { outputName } = host.jobs()[1];
  rmSync(host.path('outputs', outputName));
  await app.tab('My Files');
  await app.tap(/^Second_compress.*File missing/);
  await app.text('This file was deleted outside the app.').waitFor();
  expect(await app.button('Share').count()).toBe(0);
  await app.tap('Back');
  await app.tap(`Remove ${outputName}`);
  expect(await app.page.getByRole('dialog').getByRole('button').allTextContents()).toEqual([
    'Remove',
    'Cancel',
  ]);
  await app.tap('Remove');
  await app.label('Videos: 1').waitFor();
  await expectStillPlays(app);
});

test("history survives the app's folder moving", async () => {
  const { app, host } = await openWithOneJob();
  await host.stop();
  const data = `${newFolder()}/moved`;
  renameSync(host.data, data);
  session.host = await startHost({ data, port: host.port });
  await app.page.reload();
  await expectStillPlays(app);
});

// The host gets a small disk of its own, in a mount namespace, which Linux alone offers.
const onSmallDisk = (...command) => [
  ...['unshare', '--user', '--map-root-user', '--mount', 'sh', '-c'],
  'mount -t tmpfs -o size=300m tmpfs "$VIDEO_COMPRESSOR_DATA" && exec "$@"',
  ...['sh', ...command],
];
const [unshare, ...trial] = onSmallDisk('true');
const env = { ...process.env, VIDEO_COMPRESSOR_DATA: newFolder() };
const canMount = spawnSync(unshare, trial, { env }).status === 0;

(canMount ? describe : describe.skip)('on a small disk', () => {
  function fill(host, leaveBytes) {
    const { bavail, bsize } = statfsSync(host.view);
    try {
      writeFileSync(host.path('filler'), Buffer.alloc(bavail * bsize - leaveBytes));
    } catch (error) {
      expect(error.code).toBe('ENOSPC');
    }
  }

  test('a disk that fills during a job is named as the cause, and Retry works once there is room', async () => {
    const { app, host, first } = await openWithOneJob({ command: onSmallDisk('node', CLI) });
    await app.start(largeClip());
    await app.underWay();
    fill(host, 0);
    await app.text('Not enough storage.').waitFor();
    expect([host.list('.scratch'), host.list('outputs')]).toEqual([[], [first.outputName]]);
    expect(host.jobs()).toMatchObject([first, { status: 'failed', errorCode: 'NO_STORAGE' }]);
    rmSync(host.path('filler'));
    await app.tap('Retry');
    await app.heading('Result');
  });

  test('too little room stops a pick or a job before it leaves anything, and a failed write is told', async () => {
    const { app, host, first } = await openWithOneJob({ command: onSmallDisk('node', CLI) });
    fill(host, 20_000_000);
    await app.start(largeClip());
    await app.text('Not enough storage.').waitFor();
    await app.page.reload();

    await until(() => host.list('.scratch').length === 0);
    rmSync(host.path('filler'));
    fill(host, 0);
    await app.pick(largeClip());
    await app.text('Not enough storage.').waitFor();
    expect([host.list('.scratch'), host.jobs()]).toEqual([[], [first]]);

    await app.tab('Settings');
    await app.tap('Maximum', 'radio');
    await app.text("Couldn't save your history or settings.").waitFor();
    rmSync(host.path('filler'));
    await app.tap('Try again');
    await until(() => host.list('store').includes('prefs'));
  });
});
