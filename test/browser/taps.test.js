import { browserSession } from '../support/browserSession';
import { plainClip } from '../support/clips';
import { failNextJob, holdStep, tapInHaste } from '../support/pageSteps';
import { seedJobs } from '../support/seed';

const session = browserSession();

test('a second tap confirms no prompt', async () => {
  const { app, host } = session;
  const jobs = seedJobs(host.data, 5);
  await app.page.reload();
  await app.tab('My Files');
  const swallowed = async (first, second) => {
    expect(await tapInHaste(app, first, second)).toBe('tap-guard');
    await app.tap('Cancel');
  };
  await swallowed(`Remove ${jobs[1].outputName}`, 'Delete file too');
  await app.tap(`Remove ${jobs[0].outputName}`);
  await app.tap('Remove from list');
  await app.tab('Settings');
  await swallowed(/^Clear history/, 'Clear');
  await swallowed(/^Delete unlisted files/, 'Delete');
  expect([host.jobs().length, host.list('outputs').length]).toEqual([4, 5]);
});

test('a second tap neither cancels a job that has begun, nor starts one that was cancelled', async () => {
  const { app, host } = session;
  await holdStep(app.page, 'produce');
  await app.form(plainClip());
  expect(await tapInHaste(app, 'Compress', 'Cancel')).toBe('tap-guard');
  expect(await tapInHaste(app, 'Cancel', 'Compress')).toBe('tap-guard');
  await app.settled();
  expect(host.jobs()).toMatchObject([{ status: 'cancelled' }]);
});

test('a tap meant for Cancel as the job ends saves nothing', async () => {
  const { app, host } = session;
  const release = await holdStep(app.page, 'produce');
  await app.start(plainClip());
  await app.heading('Compressing');
  expect(await tapInHaste(app, release, 'Save to Gallery')).toBe('tap-guard');
  await app.settled();
  expect(host.jobs()).toMatchObject([{ status: 'done', savedToGallery: false }]);
});

test('Cancel and Retry, which take the same place, do not catch taps meant for each other', async () => {
  const { app } = session;
  let fail;
  await holdStep(app.page, 'produce');
  await failNextJob(app.page, 'ENGINE_STOPPED', new Promise(resolve => (fail = resolve)));
  await app.start(plainClip());
  await app.heading('Compressing');
  expect(await tapInHaste(app, fail, 'Retry')).toBe('tap-guard');
  expect(await tapInHaste(app, 'Retry', 'Cancel')).toBe('tap-guard');
});
