import { closeDraft, pickVideo } from '../../src/store/draft';
import { selectTotalSaved } from '../../src/store/history';
import { cancelRequested, jobProgressed, jobRequested } from '../../src/store/liveJob';
import { changePrefs } from '../../src/store/prefs';
import { Failure } from '../../src/utils/media/failure';
import { gate, launch, REQUEST } from '../support/store';
import { pause, until } from '../support/wait';

let app;
let device;
beforeEach(async () => {
  app = await launch();
  device = app.device;
});

const HANG = { ticks: [0, 0.3], hang: true };

test('a job reports its progress, ends as done, and counts in the total', async () => {
  const fractions = new Set();
  app.subscribe(() => fractions.add(app.state().liveJob.fraction));
  const job = await app.run({ ticks: [0, 0.25, 0.251, 1] });
  expect([...fractions].filter(Boolean)).toEqual([0.25, 0.251, 1]);
  expect(device.presence.progress.mock.calls).toEqual([[25], [100]]);
  expect(job).toMatchObject({ status: 'done', outputSizeBytes: 40_000_000, height: 720 });
  expect(job.outputName).toMatch(/^Holiday_compress_\d{8}_\d{6}\.mp4$/);
  expect(selectTotalSaved(app.state())).toBe(60_000_000);
  expect(device.presence.end).toHaveBeenCalledWith({
    title: 'Your video is ready',
    body: '40 MB, 60% smaller',
  });
});

test('a job is stored before FFmpeg starts and when it ends, and never for progress', async () => {
  const encode = device.media.encode.getMockImplementation();
  let storedAtStart;
  device.media.encode.mockImplementation((...args) => {
    storedAtStart = app.storedJobs();
    return encode(...args);
  });
  const job = await app.run({ ticks: [0.1, 0.2, 0.3, 0.4, 0.5] });
  expect(storedAtStart).toMatchObject([{ status: 'running' }]);
  expect(app.storedJobs()).toEqual([job]);
  expect(device.storage.write).toHaveBeenCalledTimes(2);
});

test('an output larger than its source saves nothing', async () => {
  await app.run({ sizeBytes: 110_000_000 });
  expect(selectTotalSaved(app.state())).toBe(0);
});

test('a failure is recorded with its cause, and Retry runs the job again', async () => {
  const job = await app.run({ failure: 'ENCODER_UNAVAILABLE' });
  expect(app.state().liveJob).toEqual({ status: 'failed', code: 'ENCODER_UNAVAILABLE' });
  expect(job).toMatchObject({ status: 'failed', errorCode: 'ENCODER_UNAVAILABLE' });
  expect(device.presence.end.mock.lastCall[0].body).toBe(
    "This format isn't supported on this phone.",
  );
  app.dispatch(jobRequested(REQUEST));
  expect(await app.ending()).toMatchObject({ status: 'done' });
});

test('a double tap starts one job', async () => {
  await app.start();
  app.dispatch(jobRequested(REQUEST));
  await app.ending();
  expect(device.media.encode).toHaveBeenCalledTimes(1);
  expect(app.jobs()).toHaveLength(1);
});

test('a cancel waits for FFmpeg to exit, and no job can start until it has', async () => {
  const exit = gate();
  device.exit = exit.passed;
  await app.start(HANG);
  await app.underWay();
  app.dispatch(cancelRequested());
  app.dispatch(jobRequested(REQUEST));
  await pause(30);
  expect(app.state().liveJob).toMatchObject({ status: 'running', cancelling: true });
  exit.open();
  expect(await app.ending()).toMatchObject({ status: 'cancelled' });
  expect(app.storedJobs()).toMatchObject([{ status: 'cancelled' }]);
  expect(app.disk).toMatchObject({ outputs: {}, partials: new Set() });
  expect(device.presence.end).toHaveBeenCalledWith(null);
});

test('a cancel during the storage check never starts FFmpeg', async () => {
  await app.start();
  app.dispatch(cancelRequested());
  expect(await app.ending()).toMatchObject({ status: 'cancelled' });
  expect(device.media.encode).not.toHaveBeenCalled();
});

test('less space than one and a half estimates stops a job before it leaves anything', async () => {
  const { estimatedBytes } = await app.run();
  device.files.freeBytes.mockResolvedValue(estimatedBytes * 1.5 - 1);
  await app.start();
  expect(await app.ending()).toEqual({ status: 'failed', code: 'NO_STORAGE' });
  expect(app.jobs()).toHaveLength(1);
  device.files.freeBytes.mockResolvedValue(estimatedBytes * 1.5);
  expect(await app.run()).toMatchObject({ status: 'done' });
});

test('a job that the system suspends starts again on return, and says so', async () => {
  await app.start(HANG);
  await app.underWay();
  const back = gate();
  device.resumption = back.passed;
  device.suspend();
  await until(() => app.state().liveJob.restarted);
  expect(device.media.encode).toHaveBeenCalledTimes(1);
  back.open();
  expect(await app.ending()).toMatchObject({ status: 'done' });
  expect(app.jobs()).toHaveLength(1);
});

test('the time remaining follows the pace of the current pass', async () => {
  await app.start(HANG);
  await app.underWay();
  app.dispatch(jobProgressed({ fraction: 0, at: 50_000 }));
  expect(app.state().liveJob.remainingMs).toBeNull();
  app.dispatch(jobProgressed({ fraction: 0.2, at: 52_000 }));
  expect(app.state().liveJob.remainingMs).toBe(8000);
  app.dispatch(cancelRequested());
  await app.ending();
});

test('quick jobs never share a name, and the prefix can be turned off', async () => {
  await app.dispatch(changePrefs({ keepNamePrefix: false }));
  for (let i = 0; i < 3; i += 1) {
    expect((await app.run()).outputName).toMatch(/^video_compress_/);
  }
  expect(Object.keys(app.disk.outputs)).toHaveLength(3);
});

describe('picking', () => {
  test('a video that cannot be read is named, and its copy is released', async () => {
    device.media.inspect.mockRejectedValue(new Failure('UNREADABLE'));
    expect(await app.dispatch(pickVideo('files'))).toBe(false);
    expect(app.state().draft).toEqual({
      status: 'refused',
      code: 'UNREADABLE',
      name: 'Holiday.MOV',
    });
    expect(device.picker.release).toHaveBeenCalledTimes(1);
  });

  test('a double tap opens one picker, and backing out changes nothing', async () => {
    device.picker.pick.mockResolvedValue(null);
    await Promise.all([app.dispatch(pickVideo('files')), app.dispatch(pickVideo('files'))]);
    expect(device.picker.pick).toHaveBeenCalledTimes(1);
    expect(app.state().draft).toEqual({ status: 'none' });
  });

  test('a screen that closes late does not release the next video', async () => {
    await app.dispatch(pickVideo('files'));
    await app.dispatch(pickVideo('files'));
    await app.dispatch(closeDraft('uri-1'));
    expect(device.picker.release.mock.calls.map(([video]) => video.uri)).toEqual(['uri-1']);
    expect(app.state().draft.video.uri).toBe('uri-2');
  });
});
